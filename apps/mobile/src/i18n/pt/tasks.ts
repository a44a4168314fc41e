import type * as en from '../en';

export const tasks: typeof en.tasks = {
  markDone: 'Concluir',
  reopen: 'Reabrir',
  completed: 'Tarefa concluída',
  highPriority: 'Prioridade alta',
  overdueSince: 'Atrasada desde {{when}}',
  overdueSinceYesterday: 'Atrasada desde ontem',
  complete: 'Concluir tarefa',
  sourceMeeting: 'De uma reunião',
};

import type * as en from '../en';

export const tasks: typeof en.tasks = {
  markDone: 'Completar',
  reopen: 'Reabrir',
  completed: 'Tarea completada',
  highPriority: 'Prioridad alta',
  overdueSince: 'Vencida desde {{when}}',
  overdueSinceYesterday: 'Vencida desde ayer',
  complete: 'Completar tarea',
  sourceMeeting: 'De una reunión',
};

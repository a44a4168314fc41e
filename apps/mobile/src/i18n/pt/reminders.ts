import type * as en from '../en';

export const reminders: typeof en.reminders = {
  title: 'Lembretes',
  enable: 'Receber lembretes',
  enableHint: 'Antes das reuniões e no horário das tarefas',
  leadTime: 'Lembrete de reunião',
  leadTimeOption: '{{duration}} antes',
  denied: 'As notificações do Minuta estão desativadas. Permita nos ajustes do celular.',
  meeting: 'Começa em {{duration}} · {{time}}',
  meetingWithBot: 'Começa em {{duration}}. Autorize a entrada do bot do Minuta quando ele pedir.',
  botJoining: 'O bot do Minuta está entrando. Autorize a entrada para que ele possa gravar.',
  task: 'Esta tarefa vence agora.',
};

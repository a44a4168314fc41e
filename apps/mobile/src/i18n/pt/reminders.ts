import type * as en from '../en';

export const reminders: typeof en.reminders = {
  title: 'Lembretes',
  enable: 'Receber lembretes',
  enableHint: 'Antes das reuniões e no horário das tarefas',
  leadTime: 'Lembrete de reunião',
  leadTimeOption: '{{duration}} antes',
  denied: 'As notificações do Minuta estão desativadas. Permita nos ajustes do celular.',
  meeting: 'Começa em {{duration}} · {{time}}',
  meetingWithBot: 'Começa em {{duration}}. Admita o bot do Minuta quando ele pedir para entrar.',
  botJoining: 'O bot do Minuta está entrando. Admita-o para que ele possa gravar.',
  task: 'Esta tarefa vence agora.',
};

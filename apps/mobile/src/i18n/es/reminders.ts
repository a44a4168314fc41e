import type * as en from '../en';

export const reminders: typeof en.reminders = {
  title: 'Recordatorios',
  enable: 'Avisarme',
  enableHint: 'Antes de las reuniones y a la hora de las tareas',
  leadTime: 'Aviso de reunión',
  leadTimeOption: '{{duration}} antes',
  denied:
    'Las notificaciones de Minuta están desactivadas. Permítelas en los ajustes del teléfono.',
  meeting: 'Empieza en {{duration}} · {{time}}',
  meetingWithBot: 'Empieza en {{duration}}. Admite al bot de Minuta cuando pida entrar.',
  botJoining: 'El bot de Minuta está entrando. Admítelo para que pueda grabar.',
  task: 'Esta tarea vence ahora.',
};

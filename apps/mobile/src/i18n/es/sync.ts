import type * as en from '../en';

export const sync: typeof en.sync = {
  offline: 'Sin conexión',
  pending_one: '{{count}} cambio pendiente',
  pending_other: '{{count}} cambios pendientes',
  sending_one: 'Sincronizando {{count}} cambio…',
  sending_other: 'Sincronizando {{count}} cambios…',
  rejected_one: '{{count}} cambio no se guardó',
  rejected_other: '{{count}} cambios no se guardaron',
  rejectedTitle: 'Cambios sin guardar',
  emptyTitle: 'Nada que revisar',
  emptyMessage: 'Si un cambio no se puede guardar, queda aquí con todo lo que escribiste.',
  correct: 'Corregir',
  discardTitle: '¿Descartar este cambio?',
  discardMessage: 'Se perderá lo que escribiste. No se puede deshacer.',
  keepAsNew: {
    project: 'Guardar como nuevo proyecto',
    task: 'Guardar como nueva tarea',
    deal: 'Guardar como nuevo negocio',
    company: 'Guardar como nueva empresa',
    contact: 'Guardar como nuevo contacto',
    meeting: 'Guardar como nueva reunión',
  },
  type: {
    link: 'Vínculo',
    next_step: 'Próximo paso',
    speaker: 'Participante',
    inbox_item: 'Elemento de la bandeja',
  },
};

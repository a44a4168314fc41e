import type * as en from '../en';

export const inbox: typeof en.inbox = {
  filters: {
    all: 'Todo',
    unread: 'Sin leer',
    archived: 'Archivados',
  },
  tabLabel_one: 'Bandeja, {{count}} sin leer',
  tabLabel_other: 'Bandeja, {{count}} sin leer',
  kinds: {
    email: 'Correo',
    alert: 'Aviso',
  },
  unread: 'Sin leer',
  noSubject: '(Sin asunto)',
  noBody: 'Este mensaje no tiene texto.',
  bodyOffline: 'Es una vista previa. El mensaje completo requiere conexión.',
  bodyFailed: 'No se pudo cargar el mensaje completo.',
  actionsFor: 'Acciones para {{subject}}',
  markRead: 'Marcar como leído',
  markUnread: 'Marcar como no leído',
  archive: 'Archivar',
  unarchive: 'Desarchivar',
  archived: 'Movido a Archivados',
  unarchived: 'Movido a la bandeja',
  reply: 'Responder',
  createTask: 'Crear tarea',
  invitation: 'Invitación',
  allDay: 'Todo el día',
  link: {
    choose: 'Elegir vínculo',
    change: 'Vinculado a {{name}}. Cambiar vínculo',
    accept: 'Aceptar',
    acceptNamed: 'Aceptar vínculo con {{name}}',
    none: 'Sin vínculo',
    suggested: 'Sugerencias',
    unlinkedHint: 'Vincúlalo para verlo con su proyecto o negocio.',
    reasons: {
      thread: 'Vinculado como un mensaje anterior de esta conversación.',
      name_in_subject: 'Vinculado porque el nombre aparece en el asunto.',
      name_in_body: 'Vinculado porque el nombre aparece en el mensaje.',
      earlier_choice: 'Vinculado porque ya lo elegiste para este remitente.',
      sender_contact: 'Vinculado porque el remitente es uno de sus contactos.',
      sender_company: 'Vinculado porque el remitente trabaja en esa empresa.',
      company_domain: 'Vinculado porque la dirección del remitente es de esa empresa.',
      alert_source: 'Vinculado porque el aviso trata de él.',
      user_choice: 'Confirmaste este vínculo.',
    },
  },
  empty: {
    all: {
      title: 'Tu bandeja está vacía',
      message: 'Aquí aparecen los correos de personas y los avisos. Los boletines quedan fuera.',
    },
    unread: {
      title: 'Estás al día',
      message: 'No queda nada por leer.',
    },
    archived: {
      title: 'Nada archivado',
      message: 'Desliza un elemento hacia un lado para archivarlo.',
    },
    disconnected: {
      title: 'Trae tu correo',
      message: 'Ve los correos de personas, ya vinculados al proyecto o negocio correcto.',
    },
  },
};

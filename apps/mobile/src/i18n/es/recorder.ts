import type * as en from '../en';

export const recorder: typeof en.recorder = {
  title: 'Grabadora',
  defaultTitle: 'Reunión ({{time}})',
  recoveredTitle: 'Grabación recuperada',
  state: { running: 'Grabando', paused: 'En pausa', interrupted: 'Interrumpida' },
  start: 'Empezar a grabar',
  pause: 'Pausar',
  resume: 'Reanudar',
  stop: 'Detener',
  open: 'Volver a la grabación',
  alreadyRecording: 'Detén esta grabación antes de empezar otra.',
  idleTitle: 'Todo listo para grabar',
  idleMessage:
    'Recibe la transcripción, el resumen y los próximos pasos. Puedes grabar sin conexión.',
  savedHint: 'Se guarda en este teléfono. Puedes bloquearlo.',
  consentReminder: 'Avisa a todos de que estás grabando.',
  interruptedHint: 'Una llamada u otra app pausó la grabación. Tu audio está a salvo.',
  nearLimit: 'Quedan menos de 10 minutos. La grabación se detiene a las 4 horas.',
  stoppedAtLimit: 'La grabación se detuvo en el límite de 4 horas. Tu audio está guardado.',
  stoppedBySystem: 'La grabación se detuvo. Tu audio está guardado.',
  spokenLanguage: 'Idioma hablado',
  detectLanguage: 'Detectar idioma',
  link: 'Proyecto o negocio',
  noLink: 'Sin proyecto ni negocio',
  notesPlaceholder: 'Añade una nota…',
  rename: 'Cambiar nombre',
  discard: 'Descartar grabación',
  discardTitle: '¿Descartar esta grabación?',
  discardMessage: 'El audio se eliminará. No se puede deshacer.',
  startFailure: {
    microphone_denied: {
      title: 'Minuta necesita el micrófono',
      message: 'Permite el acceso al micrófono en los ajustes del teléfono para grabar reuniones.',
    },
    notifications_denied: {
      title: 'Permite las notificaciones para grabar',
      message:
        'Minuta muestra una notificación para seguir grabando con la pantalla bloqueada. Permite las notificaciones en los ajustes del teléfono.',
    },
    unavailable: {
      title: 'La grabación no empezó',
      message: 'Puede que una llamada u otra app esté usando el micrófono, o que falte espacio.',
    },
  },
  upload: {
    sheetTitle: 'Grabaciones en este teléfono',
    review: 'Ver',
    send: 'Subir',
    title: {
      waiting: 'Pendiente de subir',
      uploading: 'Subiendo {{percent}}%',
      recovered: 'Grabación recuperada',
      refused: 'No se pudo subir',
      empty: 'No se grabó nada',
    },
    message: {
      waiting: 'Tu audio está a salvo en este teléfono y se subirá cuando vuelva la conexión.',
      uploading: 'Mantén Minuta abierta. Si sales, la subida sigue cuando vuelvas.',
      recovered: 'Minuta se cerró mientras grababa. Sube el audio guardado para recibir las notas.',
      refused: 'Tu audio sigue a salvo en este teléfono.',
      empty: 'La grabación terminó antes de guardar audio.',
    },
  },
  importRefusal: {
    empty: 'Este archivo está vacío.',
    too_large: 'Este archivo supera el límite de 1 GB.',
    too_long: 'Este archivo supera el límite de 4 horas.',
  },
};

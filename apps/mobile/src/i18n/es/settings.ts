import type * as en from '../en';

export const settings: typeof en.settings = {
  language: 'Idioma',
  systemLanguage: 'El del teléfono',
  profile: 'Perfil',
  emailHint: 'Inicias sesión con esta dirección. No se puede cambiar.',
  data: 'Tus datos',
  importDetails: 'Desde un archivo vCard o CSV',
  export: 'Exportar todo',
  exportDetails: 'Un ZIP con registros, notas y transcripciones, sin audio',
  exporting: 'Preparando tu archivo…',
  account: 'Cuenta',
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    new: 'Nueva contraseña',
    otherDevices: 'Se cerrará la sesión en tus otros dispositivos.',
    changed: 'Contraseña cambiada.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    allSent: 'Todo está guardado en tu cuenta.',
    activeRecording: 'Hay una grabación en curso y se detendrá.',
    unsentEdits_one: '{{count}} cambio no se ha enviado.',
    unsentEdits_other: '{{count}} cambios no se han enviado.',
    unsentRecordings_one: '{{count}} grabación no se ha enviado.',
    unsentRecordings_other: '{{count}} grabaciones no se han enviado.',
    keptOnPhone:
      'Lo que no se ha enviado queda solo en este teléfono hasta que vuelvas a iniciar sesión aquí.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    warning: 'Esto elimina {{email}} y todo lo que contiene. No se puede deshacer.',
    records: 'Proyectos, tareas, negocios, empresas y contactos',
    meetings: 'Reuniones, grabaciones, transcripciones y notas',
    inbox: 'Tu bandeja de Minuta. Los correos de tu buzón se conservan.',
    phone:
      'Todo lo de la cuenta en este teléfono, incluidos los cambios y las grabaciones sin enviar',
    submit: 'Eliminar mi cuenta',
  },
};

import type * as en from '../en';

export const mailbox: typeof en.mailbox = {
  title: 'Buzón',
  connect: 'Conectar buzón',
  open: 'Abrir ajustes del buzón',
  connectHint: 'Lee y envía correos en Minuta',
  intro:
    'Minuta lee tu bandeja sin cambiarla y solo envía lo que confirmes. La contraseña se guarda cifrada en el servidor, nunca en este teléfono.',
  submit: 'Probar y conectar',
  fields: {
    email: 'Dirección de correo',
    provider: 'Proveedor',
    password: 'Contraseña del buzón',
    username: 'Nombre de usuario',
    host: 'Servidor {{protocol}}',
    port: 'Puerto {{protocol}}',
    security: 'Seguridad {{protocol}}',
  },
  usernameHint: 'Solo si es distinto de tu dirección.',
  otherProvider: 'Otro',
  protocols: {
    imap: 'Recepción (IMAP)',
    smtp: 'Envío (SMTP)',
    both: 'Recepción (IMAP) y envío (SMTP)',
  },
  advice: {
    general:
      'Si usas verificación en dos pasos, crea una contraseña de aplicación en tu cuenta de correo. Quizá también debas activar IMAP allí.',
    app_password:
      '{{provider}} no acepta tu contraseña habitual. Crea una contraseña de aplicación en los ajustes de seguridad de tu cuenta y pégala aquí.',
    oauth_only:
      'La mayoría de las cuentas de Outlook, Hotmail y Microsoft 365 solo aceptan el acceso de Microsoft (OAuth), que Minuta no admite. Puedes reenviar tu correo a otro buzón y conectar ese.',
  },
  connected: 'Conectado',
  needsAttention: 'Tu buzón necesita atención',
  syncing: 'Buscando correo…',
  lastSync: 'Última revisión: {{when}}',
  neverSynced: 'Aún sin revisar',
  sync: 'Buscar correo',
  edit: 'Cambiar contraseña o datos',
  disconnect: 'Desconectar',
  disconnectTitle: '¿Desconectar {{email}}?',
  disconnectMessage:
    'Minuta borra la contraseña y deja de leer y enviar correo. Lo que ya está en tu bandeja se conserva.',
  disconnected: 'Buzón desconectado',
  loadFailed: 'No se pudo cargar tu buzón',
  errors: {
    host_unreachable: 'El servidor de correo no respondió. Revisa su nombre y puerto.',
    host_not_public: 'El servidor de correo está en una red privada que Minuta no puede usar.',
    tls_failed: 'Falló la conexión segura. Revisa el puerto y la opción de seguridad.',
    certificate_invalid:
      'El certificado del servidor de correo no es válido. Revisa el nombre del servidor.',
    password_refused: 'Se rechazó la contraseña. Quizá necesites una contraseña de aplicación.',
    oauth_required: 'Este proveedor solo acepta su propio acceso (OAuth), que Minuta no admite.',
    server_error: 'El servidor de correo tuvo un problema. Inténtalo más tarde.',
    password_unreadable: 'Vuelve a escribir la contraseña del buzón.',
    mailbox_not_connected: 'El buzón se desconectó.',
    recipient_refused: 'Se rechazó una dirección y no se envió nada. Revisa los destinatarios.',
    message_refused: 'El servidor de correo rechazó este mensaje.',
    delivery_unknown:
      'La conexión se cortó durante el envío y puede que haya llegado. Si lo envías de nuevo, podría llegar dos veces.',
  },
};

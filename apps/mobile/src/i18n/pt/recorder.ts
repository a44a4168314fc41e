import type * as en from '../en';

export const recorder: typeof en.recorder = {
  title: 'Gravador',
  defaultTitle: 'Reunião das {{time}}',
  recoveredTitle: 'Gravação recuperada',
  state: { running: 'Gravando', paused: 'Pausada', interrupted: 'Interrompida' },
  start: 'Começar a gravar',
  pause: 'Pausar',
  resume: 'Retomar',
  stop: 'Parar',
  open: 'Voltar à gravação',
  alreadyRecording: 'Pare esta gravação antes de começar outra.',
  idleTitle: 'Pronto para gravar',
  idleMessage: 'Receba a transcrição, o resumo e os próximos passos. Dá para gravar sem conexão.',
  savedHint: 'Salvo neste celular. Pode bloquear a tela.',
  consentReminder: 'Avise a todos que você está gravando.',
  interruptedHint: 'Uma ligação ou outro app pausou a gravação. Seu áudio está salvo.',
  nearLimit: 'Faltam menos de 10 minutos. A gravação para ao completar 4 horas.',
  stoppedAtLimit: 'A gravação parou no limite de 4 horas. Seu áudio está salvo.',
  stoppedBySystem: 'A gravação parou. Seu áudio está salvo.',
  spokenLanguage: 'Idioma falado',
  detectLanguage: 'Detectar idioma',
  link: 'Projeto ou negócio',
  noLink: 'Sem projeto nem negócio',
  notesPlaceholder: 'Adicione uma nota…',
  rename: 'Renomear',
  discard: 'Descartar gravação',
  discardTitle: 'Descartar esta gravação?',
  discardMessage: 'O áudio será excluído. Não é possível desfazer.',
  startFailure: {
    microphone_denied: {
      title: 'O Minuta precisa do microfone',
      message: 'Permita o acesso ao microfone nos ajustes do celular para gravar reuniões.',
    },
    notifications_denied: {
      title: 'Permita as notificações para gravar',
      message:
        'O Minuta mostra uma notificação para continuar gravando com a tela bloqueada. Permita as notificações nos ajustes do celular.',
    },
    unavailable: {
      title: 'A gravação não começou',
      message:
        'Uma ligação ou outro app pode estar usando o microfone, ou falta espaço no celular.',
    },
  },
  upload: {
    sheetTitle: 'Gravações neste celular',
    review: 'Ver',
    send: 'Enviar',
    title: {
      waiting: 'Aguardando envio',
      uploading: 'Enviando {{percent}}%',
      recovered: 'Gravação recuperada',
      refused: 'Falha no envio',
      empty: 'Nada foi gravado',
    },
    message: {
      waiting: 'Seu áudio está salvo neste celular e será enviado quando a conexão voltar.',
      uploading: 'Mantenha o Minuta aberto. Se sair, o envio continua quando você voltar.',
      recovered: 'O Minuta fechou durante a gravação. Envie o áudio salvo para receber as notas.',
      refused: 'Seu áudio continua salvo neste celular.',
      empty: 'A gravação terminou antes de salvar algum áudio.',
    },
  },
  importRefusal: {
    empty: 'Este arquivo está vazio.',
    too_large: 'Este arquivo passa do limite de 1 GB.',
    too_long: 'Este arquivo passa do limite de 4 horas.',
  },
};

import type * as en from '../en';

export const inbox: typeof en.inbox = {
  filters: {
    all: 'Tudo',
    unread: 'Não lidos',
    archived: 'Arquivados',
  },
  tabLabel_one: 'Entrada, {{count}} não lido',
  tabLabel_other: 'Entrada, {{count}} não lidos',
  kinds: {
    email: 'E-mail',
    alert: 'Alerta',
  },
  unread: 'Não lido',
  noSubject: '(Sem assunto)',
  noBody: 'Esta mensagem não tem texto.',
  bodyOffline: 'Esta é uma prévia. A mensagem completa precisa de conexão.',
  bodyFailed: 'Não foi possível carregar a mensagem completa.',
  actionsFor: 'Ações para {{subject}}',
  markRead: 'Marcar como lido',
  markUnread: 'Marcar como não lido',
  archive: 'Arquivar',
  unarchive: 'Desarquivar',
  archived: 'Movido para Arquivados',
  unarchived: 'Movido para a entrada',
  reply: 'Responder',
  createTask: 'Criar tarefa',
  invitation: 'Convite',
  allDay: 'Dia inteiro',
  link: {
    choose: 'Escolher vínculo',
    change: 'Vinculado a {{name}}. Mudar vínculo',
    accept: 'Aceitar',
    acceptNamed: 'Aceitar vínculo com {{name}}',
    none: 'Sem vínculo',
    suggested: 'Sugestões',
    unlinkedHint: 'Vincule para ver junto do projeto ou negócio.',
    reasons: {
      thread: 'Vinculado como uma mensagem anterior desta conversa.',
      name_in_subject: 'Vinculado porque o nome aparece no assunto.',
      name_in_body: 'Vinculado porque o nome aparece na mensagem.',
      earlier_choice: 'Vinculado porque você já o escolheu para este remetente.',
      sender_contact: 'Vinculado porque o remetente é um dos contatos dele.',
      sender_company: 'Vinculado porque o remetente trabalha nessa empresa.',
      company_domain: 'Vinculado porque o endereço do remetente é dessa empresa.',
      alert_source: 'Vinculado porque o alerta é sobre ele.',
      user_choice: 'Você confirmou este vínculo.',
    },
  },
  empty: {
    all: {
      title: 'Sua entrada está vazia',
      message: 'E-mails de pessoas e alertas aparecem aqui. Newsletters ficam de fora.',
    },
    unread: {
      title: 'Tudo em dia',
      message: 'Não há nada para ler.',
    },
    archived: {
      title: 'Nada arquivado',
      message: 'Deslize um item para o lado para arquivar.',
    },
    disconnected: {
      title: 'Traga seus e-mails',
      message: 'Veja e-mails de pessoas, já vinculados ao projeto ou negócio certo.',
    },
  },
};

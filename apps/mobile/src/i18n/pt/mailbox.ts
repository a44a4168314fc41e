import type * as en from '../en';

export const mailbox: typeof en.mailbox = {
  title: 'Conta de e-mail',
  connect: 'Conectar e-mail',
  open: 'Abrir conta de e-mail',
  connectHint: 'Leia e envie e-mails no Minuta',
  intro:
    'O Minuta lê sua caixa de entrada sem alterá-la e só envia o que você confirmar. A senha fica criptografada no servidor, nunca neste celular.',
  submit: 'Testar e conectar',
  fields: {
    email: 'Endereço de e-mail',
    provider: 'Provedor',
    password: 'Senha do e-mail',
    username: 'Nome de usuário',
    host: 'Servidor {{protocol}}',
    port: 'Porta {{protocol}}',
    security: 'Segurança {{protocol}}',
  },
  usernameHint: 'Só se for diferente do seu endereço.',
  otherProvider: 'Outro',
  protocols: {
    imap: 'Recebimento (IMAP)',
    smtp: 'Envio (SMTP)',
    both: 'Recebimento (IMAP) e envio (SMTP)',
  },
  advice: {
    general:
      'Se você usa verificação em duas etapas, crie uma senha de app na sua conta de e-mail. Talvez seja preciso ativar o IMAP lá também.',
    app_password:
      'O {{provider}} não aceita sua senha de sempre. Crie uma senha de app nos ajustes de segurança da conta e cole aqui.',
    oauth_only:
      'A maioria das contas Outlook, Hotmail e Microsoft 365 só aceita o login da Microsoft (OAuth), que o Minuta não oferece. Você pode encaminhar seus e-mails para outra conta e conectá-la.',
  },
  connected: 'Conectada',
  needsAttention: 'Sua conta de e-mail precisa de atenção',
  syncing: 'Buscando e-mails…',
  lastSync: 'Última verificação: {{when}}',
  neverSynced: 'Ainda não verificada',
  sync: 'Buscar e-mails',
  edit: 'Alterar senha ou dados',
  disconnect: 'Desconectar',
  disconnectTitle: 'Desconectar {{email}}?',
  disconnectMessage:
    'O Minuta apaga a senha e para de ler e enviar e-mails. O que já está na entrada fica.',
  disconnected: 'Conta de e-mail desconectada',
  loadFailed: 'Não foi possível carregar sua conta de e-mail',
  errors: {
    host_unreachable: 'O servidor de e-mail não respondeu. Confira o nome e a porta.',
    host_not_public: 'O servidor de e-mail está em uma rede privada, que o Minuta não pode usar.',
    tls_failed: 'A conexão segura falhou. Confira a porta e a opção de segurança.',
    certificate_invalid:
      'O certificado do servidor de e-mail não é válido. Confira o nome do servidor.',
    password_refused: 'A senha foi recusada. Talvez você precise de uma senha de app.',
    oauth_required: 'Este provedor só aceita o próprio login (OAuth), que o Minuta não oferece.',
    server_error: 'O servidor de e-mail teve um problema. Tente mais tarde.',
    password_unreadable: 'Digite a senha do e-mail de novo.',
    mailbox_not_connected: 'A conta de e-mail foi desconectada.',
    recipient_refused: 'Um endereço foi recusado e nada foi enviado. Confira os destinatários.',
    message_refused: 'O servidor de e-mail recusou esta mensagem.',
    delivery_unknown:
      'A conexão caiu durante o envio, e ele pode ter chegado. Reenviar pode entregá-lo duas vezes.',
  },
};

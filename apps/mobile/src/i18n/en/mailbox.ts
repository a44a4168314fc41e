export const mailbox = {
  title: 'Mailbox',
  connect: 'Connect mailbox',
  open: 'Open mailbox settings',
  connectHint: 'Read and send e-mail in Minuta',
  intro:
    'Minuta reads your inbox without changing it, and sends only what you confirm. Your password is kept encrypted on the server, never on this phone.',
  submit: 'Test and connect',
  fields: {
    email: 'E-mail address',
    provider: 'Provider',
    password: 'Mailbox password',
    username: 'User name',
    host: '{{protocol}} server',
    port: '{{protocol}} port',
    security: '{{protocol}} security',
  },
  usernameHint: 'Only if it differs from your address.',
  otherProvider: 'Other',
  protocols: {
    imap: 'Receiving (IMAP)',
    smtp: 'Sending (SMTP)',
    both: 'Receiving (IMAP) and sending (SMTP)',
  },
  advice: {
    general:
      'If you use two-step verification, create an app password in your mail account. IMAP may also need to be switched on there.',
    app_password:
      "{{provider}} won't accept your usual password. Create an app password in your account's security settings, and paste it here.",
    oauth_only:
      "Most Outlook, Hotmail and Microsoft 365 accounts accept only Microsoft's own sign-in (OAuth), which Minuta doesn't support. You can forward your mail to another mailbox and connect that one.",
  },
  connected: 'Connected',
  needsAttention: 'Your mailbox needs attention',
  syncing: 'Checking for mail…',
  lastSync: 'Last checked: {{when}}',
  neverSynced: 'Not checked yet',
  sync: 'Check for mail',
  edit: 'Change password or settings',
  disconnect: 'Disconnect',
  disconnectTitle: 'Disconnect {{email}}?',
  disconnectMessage:
    'Minuta deletes its password, and stops reading and sending mail. What is in your inbox stays.',
  disconnected: 'Mailbox disconnected',
  loadFailed: "We couldn't load your mailbox",
  errors: {
    host_unreachable: "The mail server didn't answer. Check its name and port.",
    host_not_public: "The mail server is on a private network, which Minuta can't use.",
    tls_failed: 'A secure connection failed. Check the port and the security setting.',
    certificate_invalid: "The mail server's certificate isn't valid. Check the server's name.",
    password_refused: 'The password was refused. You may need an app password.',
    oauth_required:
      "This provider accepts only its own sign-in (OAuth), which Minuta doesn't support.",
    server_error: 'The mail server had a problem. Try again later.',
    password_unreadable: 'Enter your mailbox password again.',
    mailbox_not_connected: 'The mailbox was disconnected.',
    recipient_refused: 'An address was refused, so nothing was sent. Check the recipients.',
    message_refused: 'The mail server refused this message.',
    delivery_unknown:
      'The connection dropped while sending, so it may have arrived. Sending again could deliver it twice.',
  },
};

import type { MailboxInput } from './mailboxSettings';

export const SERVER_FIELD_NAMES = [
  'imapHost',
  'imapPort',
  'imapSecurity',
  'smtpHost',
  'smtpPort',
  'smtpSecurity',
] as const;

export type ServerInput = Pick<MailboxInput, (typeof SERVER_FIELD_NAMES)[number]>;

export type MailProvider = {
  name: string;
  /** Empty for a provider that hosts only its customers' own domains. */
  domains: string[];
  /** The settings that differ from DEFAULT_SERVERS. */
  servers: Partial<ServerInput>;
  advice?: 'app_password' | 'oauth_only';
};

const DEFAULT_SERVERS: ServerInput = {
  imapHost: '',
  imapPort: '993',
  imapSecurity: 'tls',
  smtpHost: '',
  smtpPort: '465',
  smtpSecurity: 'tls',
};
const SMTP_STARTTLS = { smtpPort: '587', smtpSecurity: 'starttls' } as const;

export const MAIL_PROVIDERS: MailProvider[] = [
  {
    name: 'Gmail',
    domains: ['gmail.com', 'googlemail.com'],
    servers: { imapHost: 'imap.gmail.com', smtpHost: 'smtp.gmail.com' },
    advice: 'app_password',
  },
  {
    name: 'iCloud',
    domains: ['icloud.com', 'me.com', 'mac.com'],
    servers: { imapHost: 'imap.mail.me.com', smtpHost: 'smtp.mail.me.com', ...SMTP_STARTTLS },
    advice: 'app_password',
  },
  {
    name: 'Outlook',
    domains: [
      'outlook.com',
      'outlook.com.br',
      'outlook.es',
      'outlook.pt',
      'hotmail.com',
      'hotmail.es',
      'live.com',
      'msn.com',
    ],
    servers: {
      imapHost: 'outlook.office365.com',
      smtpHost: 'smtp-mail.outlook.com',
      ...SMTP_STARTTLS,
    },
    advice: 'oauth_only',
  },
  {
    name: 'Yahoo',
    domains: ['yahoo.com', 'yahoo.com.br', 'yahoo.com.mx', 'yahoo.es', 'ymail.com'],
    servers: { imapHost: 'imap.mail.yahoo.com', smtpHost: 'smtp.mail.yahoo.com' },
    advice: 'app_password',
  },
  {
    name: 'BOL',
    domains: ['bol.com.br'],
    servers: { imapHost: 'imap.bol.com.br', smtpHost: 'smtps.bol.com.br', ...SMTP_STARTTLS },
  },
  {
    name: 'Fastmail',
    domains: ['fastmail.com', 'fastmail.fm'],
    servers: { imapHost: 'imap.fastmail.com', smtpHost: 'smtp.fastmail.com' },
    advice: 'app_password',
  },
  {
    name: 'IONOS España',
    domains: [],
    servers: { imapHost: 'imap.ionos.es', smtpHost: 'smtp.ionos.es' },
  },
  {
    name: 'SAPO',
    domains: ['sapo.pt'],
    servers: { imapHost: 'imap.sapo.pt', smtpHost: 'smtp.sapo.pt' },
  },
  {
    name: 'Terra',
    domains: ['terra.com.br'],
    servers: { imapHost: 'imap.terra.com.br', smtpHost: 'smtp.terra.com.br', ...SMTP_STARTTLS },
  },
  {
    name: 'UOL',
    domains: ['uol.com.br'],
    servers: { imapHost: 'imap.uol.com.br', smtpHost: 'smtps.uol.com.br', ...SMTP_STARTTLS },
  },
  {
    name: 'Zoho',
    domains: ['zoho.com', 'zohomail.com'],
    servers: { imapHost: 'imap.zoho.com', smtpHost: 'smtp.zoho.com' },
  },
  {
    name: 'Zoho EU',
    domains: ['zohomail.eu'],
    servers: { imapHost: 'imap.zoho.eu', smtpHost: 'smtp.zoho.eu' },
  },
];

export function findProviderByHost(imapHost: string): MailProvider | undefined {
  return MAIL_PROVIDERS.find((provider) => provider.servers.imapHost === imapHost);
}

/** Without a provider the hosts are blank, because a guessed host would receive the password. */
export function getProviderServers(provider: MailProvider | undefined): ServerInput {
  return { ...DEFAULT_SERVERS, ...provider?.servers };
}

export function suggestServers(email: string): ServerInput {
  const [, domain = ''] = email.trim().toLowerCase().split('@');
  return getProviderServers(MAIL_PROVIDERS.find((provider) => provider.domains.includes(domain)));
}

/** Returns whether servers still holds what suggestServers gives for email. */
export function hasSuggestedServers(servers: ServerInput, email: string): boolean {
  const suggestedServers = suggestServers(email);
  return SERVER_FIELD_NAMES.every((name) => servers[name] === suggestedServers[name]);
}

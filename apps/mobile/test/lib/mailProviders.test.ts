import { mailboxSchema } from '../../src/lib/mailboxSettings';
import {
  getProviderServers,
  hasSuggestedServers,
  MAIL_PROVIDERS,
  suggestServers,
} from '../../src/lib/mailProviders';

it.each([
  [' Marta@GMAIL.com ', 'imap.gmail.com'],
  ['marta@sapo.pt', 'imap.sapo.pt'],
  ['marta@gmail.com.example', ''],
  ['marta', ''],
])('suggests for %j the IMAP host %j', (email, expectedHost) => {
  expect(suggestServers(email).imapHost).toBe(expectedHost);
});

it('does not treat servers with an edited port as suggested', () => {
  const servers = { ...suggestServers('marta@gmail.com'), smtpPort: '587' };

  expect(hasSuggestedServers(servers, 'marta@gmail.com')).toBe(false);
});

it.each(MAIL_PROVIDERS)('has complete settings for $name', (provider) => {
  const input = {
    ...getProviderServers(provider),
    email: 'marta@alder.example',
    password: 'secret',
    username: '',
  };

  expect(mailboxSchema.safeParse(input).success).toBe(true);
});

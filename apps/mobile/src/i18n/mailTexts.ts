import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';
import type { FieldErrors } from '../api/errors';
import type { InboxItem } from '../api/types';
import type { Mailbox, MailErrorCode } from '../lib/mailboxSettings';

export function formatSubject(t: TFunction, item: InboxItem): string {
  return item.subject || t('inbox.noSubject');
}

export function describeLastSync(
  t: TFunction,
  { formatDateTime }: Formatters,
  { isSyncing, lastSyncedAt }: Mailbox,
): string {
  if (isSyncing) return t('mailbox.syncing');
  if (!lastSyncedAt) return t('mailbox.neverSynced');
  return t('mailbox.lastSync', { when: formatDateTime(lastSyncedAt) });
}

/** Describes the fields of a mailbox_check_failed error, once when both have the same code. */
export function describeLoginFailures(t: TFunction, fieldErrors: FieldErrors): string[] {
  const { imap = [], smtp = [] } = fieldErrors as Record<string, MailErrorCode[]>;
  const describeCodes = (protocol: 'imap' | 'smtp' | 'both', codes: MailErrorCode[]) =>
    codes.map((code) => `${t(`mailbox.protocols.${protocol}`)}: ${t(`mailbox.errors.${code}`)}`);

  if (imap[0] === smtp[0]) return describeCodes('both', imap);
  return [...describeCodes('imap', imap), ...describeCodes('smtp', smtp)];
}

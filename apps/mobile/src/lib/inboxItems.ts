import { sortItems } from './collections';
import { MAX_TITLE_LENGTH } from './fieldSchemas';
import type { CreateFieldsByType, InboxItem, RecordReference, Schemas } from '../api/types';

export const INBOX_FILTERS = ['all', 'unread', 'archived'] as const;

export type InboxFilter = (typeof INBOX_FILTERS)[number];
export type InboxLink = RecordReference<'project' | 'deal'>;
export type Invitation = Schemas['Invitation'];

const FILTER_PREDICATES: Record<InboxFilter, (item: InboxItem) => boolean> = {
  all: (item) => !item.archived,
  unread: (item) => !item.archived && !item.read,
  archived: (item) => item.archived,
};

/** Returns the items that match filter, newest first. */
export function selectInboxItems(items: readonly InboxItem[], filter: InboxFilter): InboxItem[] {
  return sortItems(
    items.filter(FILTER_PREDICATES[filter]),
    (item) => item.receivedAt,
    'descending',
  );
}

export function countUnreadItems(items: readonly InboxItem[]): number {
  return items.filter(FILTER_PREDICATES.unread).length;
}

export function getSenderName(item: InboxItem): string {
  return item.senderName ?? item.sender;
}

/** linkReason still describes the former link while the user's choice is queued. */
export function getLinkReason({
  linkReason,
  isLinkConfirmed,
}: InboxItem): NonNullable<InboxItem['linkReason']> {
  if (linkReason === 'alert_source') return linkReason;
  return linkReason && !isLinkConfirmed ? linkReason : 'user_choice';
}

/** Returns the record that an alert is about. */
export function getAlertSource({
  alertType,
  meetingId,
  linkedType,
  linkedId,
}: InboxItem): RecordReference<'meeting' | 'deal'> | null {
  if (meetingId) return { type: 'meeting', id: meetingId };
  const isAboutDeal = alertType === 'deal_overdue' && linkedType === 'deal';
  return isAboutDeal && linkedId ? { type: 'deal', id: linkedId } : null;
}

export function buildTaskValues(item: InboxItem): CreateFieldsByType['task'] {
  return {
    ...buildLinkValues(item),
    title: item.subject.slice(0, MAX_TITLE_LENGTH),
    notes: `${item.sender}\n${item.snippet}`.trim(),
  };
}

export function buildMeetingValues(
  item: InboxItem,
  { title, startsAt, durationMin, callUrl, location }: Invitation,
): CreateFieldsByType['meeting'] {
  return { ...buildLinkValues(item), title, startsAt, durationMin, callUrl, location };
}

function buildLinkValues({ linkedType, linkedId }: InboxItem) {
  return {
    projectId: linkedType === 'project' ? linkedId : null,
    dealId: linkedType === 'deal' ? linkedId : null,
  };
}

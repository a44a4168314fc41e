import { useRecord } from './useRecords';
import type { InboxItem } from '../api/types';
import type { InboxLink } from '../lib/inboxItems';

/** Returns undefined when the item has no link, or its project or deal was deleted. */
export function useInboxLink({
  linkedType,
  linkedId,
}: InboxItem): (InboxLink & { name: string }) | undefined {
  const type = linkedType ?? 'deal';
  const record = useRecord(type, linkedId);
  return record && { type, id: record.id, name: record.name };
}

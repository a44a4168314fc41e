import { sortItems } from './collections';
import type { Timestamp } from './dates';
import type { AssistantDraft, Deal, RecordReference } from '../api/types';

export const MAX_MESSAGE_LENGTH = 2000;
export const ACTION_TYPES = ['create_task', 'create_meeting', 'send_email', 'update_deal'] as const;

export type ActionType = AssistantDraft['actionType'];
export type DraftOf<Type extends ActionType> = Extract<AssistantDraft, { actionType: Type }>;
export type DraftStatus = AssistantDraft['state'] | 'expired';

const RESULT_TYPES = {
  create_task: 'task',
  create_meeting: 'meeting',
  update_deal: 'deal',
} as const;

/** Returns drafts oldest first, and those of one message in the order of its requests. */
export function sortDrafts(drafts: readonly AssistantDraft[]): AssistantDraft[] {
  return sortItems(
    sortItems(drafts, (draft) => draft.requestIndex),
    (draft) => `${draft.createdAt} ${draft.requestId}`,
  );
}

/** The server discards expired drafts periodically, so state alone can be out of date. */
export function getDraftStatus(
  { state, expiresAt, updatedAt }: AssistantDraft,
  now: Timestamp,
): DraftStatus {
  if (state === 'draft' && expiresAt <= now) return 'expired';
  if (state === 'discarded' && expiresAt <= updatedAt) return 'expired';
  return state;
}

/** Returns whether draft can still be edited, confirmed or discarded. */
export function isDraftOpen(draft: AssistantDraft, now: Timestamp): boolean {
  return ['draft', 'failed'].includes(getDraftStatus(draft, now));
}

/** Returns the record that the confirmation wrote. */
export function getDraftResult({
  actionType,
  resultId,
}: AssistantDraft): RecordReference<'task' | 'meeting' | 'deal'> | null {
  if (actionType === 'send_email' || !resultId) return null;
  return { type: RESULT_TYPES[actionType], id: resultId };
}

/** Returns the edit that chooses a candidate's value for fieldName, or for null declines them all. */
export function buildCandidateChanges(
  draft: AssistantDraft,
  fieldName: string,
  value: string | null,
): Record<string, unknown> {
  const payload: Record<string, unknown> = draft.payload;
  const currentValue = payload[fieldName];
  if (!Array.isArray(currentValue)) return { [fieldName]: value };
  return { [fieldName]: value === null ? currentValue : [...new Set([...currentValue, value])] };
}

/** The server updates fieldErrors only when a draft is edited, and not when its deal is deleted. */
export function markDeletedDeal(
  draft: AssistantDraft,
  deals: ReadonlyMap<string, Deal>,
): AssistantDraft {
  const dealId = draft.actionType === 'update_deal' ? draft.payload.dealId : null;
  if (!dealId || deals.has(dealId)) return draft;
  return { ...draft, fieldErrors: { ...draft.fieldErrors, dealId: ['not_found'] } };
}

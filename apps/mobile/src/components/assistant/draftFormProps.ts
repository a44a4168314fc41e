import type { FieldErrors } from '../../api/errors';
import type { ActionType, DraftOf } from '../../lib/drafts';
import type { DraftChanges } from '../../sync/draftRequests';

export type DraftFormProps<Type extends ActionType> = {
  draft: DraftOf<Type>;
  title: string;
  onSave: (changes: DraftChanges) => Promise<void>;
};

/** For a field that the form fills with a valid value, although the draft has none. */
export function omitFieldError(fieldErrors: FieldErrors, fieldName: string): FieldErrors {
  return Object.fromEntries(Object.entries(fieldErrors).filter(([name]) => name !== fieldName));
}

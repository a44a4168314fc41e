import type { ActionType, DraftOf } from '../../lib/drafts';
import type { DraftChanges } from '../../sync/draftRequests';

export type DraftFormProps<Type extends ActionType> = {
  draft: DraftOf<Type>;
  title: string;
  onSave: (changes: DraftChanges) => Promise<void>;
};

import { useTranslation } from 'react-i18next';

import { DealDraftForm } from '../components/assistant/DealDraftForm';
import { EmailDraftForm } from '../components/assistant/EmailDraftForm';
import { MeetingDraftForm } from '../components/assistant/MeetingDraftForm';
import { TaskForm } from '../components/forms/TaskForm';
import { MissingRecord } from '../components/MissingRecord';
import { useSession } from '../hooks/useAccount';
import { useRecord } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/types';
import { updateDraft, type DraftChanges } from '../sync/draftRequests';

/** Saving changes only the draft, which the user then confirms on its card. */
export function DraftFormScreen({ route }: ScreenProps<'DraftForm'>) {
  const { t } = useTranslation();
  const session = useSession();
  const draft = useRecord('assistant_draft', route.params.id);
  const title = t('assistant.editTitle');
  if (!draft) return <MissingRecord title={title} />;

  const saveChanges = (changes: DraftChanges) => updateDraft(session, draft, changes);
  switch (draft.actionType) {
    case 'create_task':
      return (
        <TaskForm
          title={title}
          initialValues={draft.payload}
          initialErrors={draft.fieldErrors}
          onSubmit={(_values, changes) => saveChanges(changes)}
        />
      );
    case 'create_meeting':
      return <MeetingDraftForm title={title} draft={draft} onSave={saveChanges} />;
    case 'send_email':
      return <EmailDraftForm title={title} draft={draft} onSave={saveChanges} />;
    case 'update_deal':
      return <DealDraftForm title={title} draft={draft} onSave={saveChanges} />;
  }
}

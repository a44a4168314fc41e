import { useTranslation } from 'react-i18next';

import { DraftField } from './DraftField';
import { useRecord } from '../../hooks/useRecords';
import type { DraftOf } from '../../lib/drafts';

type Props = { draft: DraftOf<'create_task' | 'create_meeting'> };

/** The rows that a task and a meeting have in common. */
export function SharedDraftFields({ draft }: Props) {
  const { t } = useTranslation();
  const { projectId, dealId, notes } = draft.payload;
  const project = useRecord('project', projectId);
  const deal = useRecord('deal', dealId);

  return (
    <>
      <DraftField
        draft={draft}
        name="projectId"
        label={t('records.type.project')}
        value={project?.name}
      />
      <DraftField draft={draft} name="dealId" label={t('records.type.deal')} value={deal?.name} />
      <DraftField draft={draft} name="notes" label={t('records.fields.notes')} value={notes} />
    </>
  );
}

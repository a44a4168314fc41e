import { useTranslation } from 'react-i18next';

import { DraftField } from './DraftField';
import { SharedDraftFields } from './SharedDraftFields';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecords';
import { formatFullDateTime, formatFullDay } from '../../i18n/draftTexts';
import type { DraftOf } from '../../lib/drafts';

type Props = { draft: DraftOf<'create_task'> };

export function TaskDraftFields({ draft }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { timeZone } = useClock();
  const { title, dueDate, dueAt, priority, contactId, assigneeContactId } = draft.payload;
  const contact = useRecord('contact', contactId);
  const assignee = useRecord('contact', assigneeContactId);
  const deadline = dueDate
    ? formatFullDay(formatters, dueDate)
    : dueAt && formatFullDateTime(formatters, dueAt, timeZone);

  return (
    <>
      <DraftField draft={draft} name="title" label={t('records.fields.title')} value={title} />
      <DraftField
        draft={draft}
        name={dueDate ? 'dueDate' : 'dueAt'}
        label={t('assistant.fields.due')}
        value={deadline ?? t('records.notSet')}
      />
      <DraftField
        draft={draft}
        name="priority"
        label={t('records.fields.priority')}
        value={t(`records.priority.${priority}`)}
      />
      <DraftField
        draft={draft}
        name="assigneeContactId"
        label={t('records.fields.assignee')}
        value={assignee?.fullName}
      />
      <DraftField
        draft={draft}
        name="contactId"
        label={t('records.type.contact')}
        value={contact?.fullName}
      />
      <SharedDraftFields draft={draft} />
    </>
  );
}

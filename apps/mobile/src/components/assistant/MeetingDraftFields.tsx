import { useTranslation } from 'react-i18next';

import { DraftField } from './DraftField';
import { SharedDraftFields } from './SharedDraftFields';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { useRecordMap } from '../../hooks/useRecords';
import { formatFullDateTime, formatFullDay } from '../../i18n/draftTexts';
import type { DraftOf } from '../../lib/drafts';

type Props = { draft: DraftOf<'create_meeting'> };

export function MeetingDraftFields({ draft }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { timeZone } = useClock();
  const contacts = useRecordMap('contact');
  const companies = useRecordMap('company');
  const { title, startsAt, durationMin, callUrl, location, contactIds, companyIds } = draft.payload;
  const requestedDay = draft.requestedDate && formatFullDay(formatters, draft.requestedDate);

  return (
    <>
      <DraftField draft={draft} name="title" label={t('records.fields.title')} value={title} />
      <DraftField
        draft={draft}
        name="startsAt"
        label={t('records.fields.startsAt')}
        value={startsAt ? formatFullDateTime(formatters, startsAt, timeZone) : requestedDay}
        missingMessage={t('assistant.missingTime')}
      />
      <DraftField
        draft={draft}
        name="durationMin"
        label={t('records.fields.durationMin')}
        value={formatters.formatMinutes(durationMin)}
      />
      <DraftField
        draft={draft}
        name="callUrl"
        label={t('records.fields.callUrl')}
        value={callUrl}
      />
      <DraftField
        draft={draft}
        name="location"
        label={t('records.fields.location')}
        value={location}
      />
      <DraftField
        draft={draft}
        name="contactIds"
        label={t('assistant.fields.participants')}
        value={contactIds.flatMap((id) => contacts.get(id)?.fullName ?? []).join(', ')}
      />
      <DraftField
        draft={draft}
        name="companyIds"
        label={t('records.type.company')}
        value={companyIds.flatMap((id) => companies.get(id)?.name ?? []).join(', ')}
      />
      <SharedDraftFields draft={draft} />
    </>
  );
}

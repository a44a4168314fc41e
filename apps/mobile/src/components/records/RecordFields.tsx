import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import { ReferenceRow } from './ReferenceRow';
import { useFormatters } from '../../hooks/useLocale';
import type { TypedRecord } from '../../hooks/useTypedRecord';
import type { WorkType } from '../../navigation/types';
import { CardList } from '../CardList';
import { DealFields } from '../deals/DealFields';
import { TaskFields } from '../tasks/TaskFields';

type Props = TypedRecord<WorkType>;

/** Every field of a record except its title and notes. */
export function RecordFields({ type, record }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();

  switch (type) {
    case 'task':
      return <TaskFields task={record} />;
    case 'deal':
      return <DealFields deal={record} />;
    case 'project':
      return (
        <CardList>
          <FieldRow
            label={t('records.fields.status')}
            value={t(`records.projectStatus.${record.status}`)}
          />
          <ReferenceRow type="company" id={record.companyId} />
          <FieldRow
            label={t('records.fields.dueDate')}
            value={record.dueDate && formatDay(record.dueDate)}
          />
        </CardList>
      );
    case 'company':
      return (
        <CardList>
          <FieldRow label={t('records.fields.domain')} value={record.domain} />
        </CardList>
      );
    case 'contact':
      return (
        <CardList>
          <FieldRow label={t('records.fields.email')} value={record.email} />
          <FieldRow
            label={t('records.fields.phone')}
            value={record.phone && formatIncompletePhoneNumber(record.phone)}
          />
          <ReferenceRow type="company" id={record.companyId} />
        </CardList>
      );
  }
}

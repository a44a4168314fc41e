import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { MissingRecord } from '../components/MissingRecord';
import { LinksSection } from '../components/records/LinksSection';
import { RecordOverview } from '../components/records/RecordOverview';
import { RelatedList } from '../components/records/RelatedList';
import { StackScreen } from '../components/StackScreen';
import { useDeleteRecord } from '../hooks/useDeleteRecord';
import { useRecordNavigation } from '../hooks/useRecordNavigation';
import { useRelatedRecords } from '../hooks/useRelatedRecords';
import { useTypedRecord } from '../hooks/useTypedRecord';
import { buildRelatedFormParams } from '../lib/relatedRecords';
import type { ScreenProps } from '../navigation/types';

const SECTION_TYPES = ['task', 'meeting', 'inbox_item'] as const;

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const reference = route.params;
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const deleteRecord = useDeleteRecord();
  const typedRecord = useTypedRecord(reference);
  const related = useRelatedRecords(reference);
  const title = t(`records.type.${reference.type}`);
  if (!typedRecord) return <MissingRecord title={title} />;

  // A project or company shows its related records in its Hub.
  const hasSections = reference.type === 'deal' || reference.type === 'contact';
  return (
    <StackScreen
      title={title}
      actions={
        <IconButton
          icon="trash-outline"
          color="onPrimary"
          label={t('common.delete')}
          onPress={() => deleteRecord(reference)}
        />
      }
    >
      <RelatedList
        related={related}
        types={hasSections ? SECTION_TYPES : []}
        header={<RecordOverview {...typedRecord} />}
        footer={<LinksSection reference={reference} />}
        onAdd={(type) => openForm(type, buildRelatedFormParams(type, reference))}
      />
    </StackScreen>
  );
}

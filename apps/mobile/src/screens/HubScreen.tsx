import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkableType } from '../api/types';
import { RecordPicker } from '../components/forms/RecordPicker';
import { HubHeader } from '../components/hub/HubHeader';
import { RecentActivity } from '../components/hub/RecentActivity';
import { MenuButton } from '../components/MenuButton';
import type { MenuAction } from '../components/MenuSheet';
import { MissingRecord } from '../components/MissingRecord';
import { RelatedList } from '../components/records/RelatedList';
import { StackScreen } from '../components/StackScreen';
import { useSession } from '../hooks/useAccount';
import { useDeleteRecord } from '../hooks/useDeleteRecord';
import { useRecordNavigation } from '../hooks/useRecordNavigation';
import { useRelatedRecords } from '../hooks/useRelatedRecords';
import { useTypedRecord } from '../hooks/useTypedRecord';
import { buildRelatedFormParams } from '../lib/relatedRecords';
import type { ScreenProps } from '../navigation/types';

const SECTION_TYPES = {
  company: ['deal', 'contact', 'project', 'task', 'meeting', 'inbox_item'],
  project: ['task', 'meeting', 'deal', 'contact', 'company', 'inbox_item'],
} as const;

export function HubScreen({ route, navigation }: ScreenProps<'Hub'>) {
  const reference = route.params;
  const { type, id } = reference;
  const { t } = useTranslation();
  const session = useSession();
  const { openForm } = useRecordNavigation();
  const deleteRecord = useDeleteRecord();
  const typedRecord = useTypedRecord(reference);
  const related = useRelatedRecords(reference);
  const [isCompanyPickerOpen, setIsCompanyPickerOpen] = useState(false);
  const title = t(`records.type.${type}`);
  if (!typedRecord) return <MissingRecord title={title} />;

  const openDetails = () => navigation.navigate('RecordDetail', reference);
  const menuActions: MenuAction[] = [
    { label: t('hub.details'), icon: 'information-circle-outline', onPress: openDetails },
    { label: t('common.edit'), icon: 'create-outline', onPress: () => openForm(type, { id }) },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteRecord(reference),
    },
  ];

  function addRecord(newType: LinkableType): void {
    // The foreign key to a project's company is on the project, not on the new record.
    if (newType === 'company') setIsCompanyPickerOpen(true);
    else openForm(newType, buildRelatedFormParams(newType, reference));
  }

  return (
    <StackScreen
      title={title}
      actions={<MenuButton title={typedRecord.record.name} actions={menuActions} />}
    >
      <RelatedList
        parentId={id}
        related={related}
        types={SECTION_TYPES[type]}
        header={<HubHeader {...typedRecord} related={related} onOpenDetails={openDetails} />}
        footer={<RecentActivity recordId={id} related={related} />}
        onAdd={addRecord}
      />
      {isCompanyPickerOpen && (
        <RecordPicker
          title={t('records.type.company')}
          types={['company']}
          onSelect={(company) => session.updateRecord('project', id, { companyId: company.id })}
          onClose={() => setIsCompanyPickerOpen(false)}
        />
      )}
    </StackScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { MissingRecord } from '../components/MissingRecord';
import { DetailList } from '../components/records/DetailList';
import { LinksSection } from '../components/records/LinksSection';
import { RecordOverview } from '../components/records/RecordOverview';
import { ScrollContent } from '../components/ScrollContent';
import { StackScreen } from '../components/StackScreen';
import { useSession } from '../hooks/useAccount';
import { useDeleteRecord } from '../hooks/useDeleteRecord';
import { useTypedRecord } from '../hooks/useTypedRecord';
import type { ScreenProps } from '../navigation/types';

export function RecordDetailScreen({ route }: ScreenProps<'RecordDetail'>) {
  const reference = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const deleteRecord = useDeleteRecord();
  const typedRecord = useTypedRecord(reference);
  const title = t(`records.type.${reference.type}`);
  if (!typedRecord) return <MissingRecord title={title} />;

  const overview = <RecordOverview {...typedRecord} />;
  const links = <LinksSection reference={reference} />;
  // A project or company lists its related records in its Hub instead.
  const hasRelatedList = reference.type === 'deal' || reference.type === 'contact';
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
      {hasRelatedList ? (
        <DetailList reference={reference} header={overview} footer={links} />
      ) : (
        <ScrollContent onRefresh={session.pullChanges}>
          {overview}
          {links}
        </ScrollContent>
      )}
    </StackScreen>
  );
}

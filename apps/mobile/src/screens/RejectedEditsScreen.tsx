import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { StackScreen } from '../components/StackScreen';
import { StatusMessage } from '../components/StatusMessage';
import { RejectedEditCard } from '../components/sync/RejectedEditCard';
import { VirtualList } from '../components/VirtualList';
import { useSyncState } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/types';
import { isRejected } from '../sync/rejections';

export function RejectedEditsScreen({ navigation }: ScreenProps<'RejectedEdits'>) {
  const { t } = useTranslation();
  const mutations = useSyncState((state) => state.mutations);

  return (
    <StackScreen title={t('sync.rejectedTitle')}>
      <VirtualList
        data={mutations.filter(isRejected)}
        keyExtractor={(mutation) => String(mutation.sequence)}
        renderItem={({ item }) => <RejectedEditCard mutation={item} />}
        ListEmptyComponent={
          <StatusMessage
            icon="cloud-done-outline"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          >
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </StatusMessage>
        }
      />
    </StackScreen>
  );
}

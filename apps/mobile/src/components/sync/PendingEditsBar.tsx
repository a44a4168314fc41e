import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsOnline, useSyncState } from '../../hooks/useAccount';
import { useIsQueueDelayed } from '../../hooks/useIsQueueDelayed';
import { joinDetails } from '../../i18n/formatters';
import { isPending } from '../../sync/mutations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function PendingEditsBar() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isQueueDelayed = useIsQueueDelayed();
  const count = useSyncState((state) => state.mutations.filter(isPending).length);
  if (isOnline && !isQueueDelayed) return null;

  return (
    <View accessible role="status" aria-live="polite" style={styles.bar}>
      <Icon name={isOnline ? 'sync-outline' : 'cloud-offline-outline'} size={18} color="warning" />
      <AppText variant="detail" color="textSecondary">
        {isOnline
          ? t('sync.sending', { count })
          : joinDetails(t('sync.offline'), count > 0 && t('sync.pending', { count }))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    backgroundColor: theme.colors.chip,
  },
}));

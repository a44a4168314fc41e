import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useSyncState } from '../../hooks/useAccount';
import { isRejected } from '../../sync/rejections';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function RejectedEditsBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSyncState((state) => state.mutations.filter(isRejected).length);
  if (count === 0) return null;

  return (
    <Touchable onPress={() => navigation.navigate('RejectedEdits')} style={styles.bar}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="label" style={styles.message}>
        {t('sync.rejected', { count })}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.chip,
  },
  message: { flex: 1 },
}));

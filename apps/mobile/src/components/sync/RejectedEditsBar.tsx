import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useSyncState } from '../../hooks/useAccount';
import { isRejected } from '../../sync/rejections';
import { AppText } from '../AppText';
import { BannerButton } from '../BannerButton';
import { Icon } from '../Icon';

export function RejectedEditsBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSyncState((state) => state.mutations.filter(isRejected).length);
  if (count === 0) return null;

  return (
    <BannerButton onPress={() => navigation.navigate('RejectedEdits')}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="label" style={styles.message}>
        {t('sync.rejected', { count })}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </BannerButton>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ServerSearchStatus } from '../../hooks/useServerSearch';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { status: ServerSearchStatus; onRetry: () => void };

/** Says why transcripts and mail bodies were not searched. */
export function ServerSearchNotice({ status, onRetry }: Props) {
  const { t } = useTranslation();

  if (status === 'offline') {
    return <Notice icon="cloud-offline-outline" tone="warning" message={t('search.offline')} />;
  }
  if (status !== 'failed') return null;
  return (
    <View style={styles.failure}>
      <Notice tone="error" message={t('search.failed')} />
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  failure: { gap: theme.spacing.sm },
}));

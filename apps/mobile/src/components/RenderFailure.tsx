import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

type Props = { onRetry: () => void };

export function RenderFailure({ onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <StatusMessage icon="alert-circle-outline" title={t('errors.unknown')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </StatusMessage>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: theme.colors.background },
}));

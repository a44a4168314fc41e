import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../AppText';
import { Card } from '../Card';

type Props = { percent: number };

export function ProcessingCard({ percent }: Props) {
  const { t } = useTranslation();

  return (
    <Card>
      <AppText variant="heading">{t('meetings.processing.title')}</AppText>
      <View style={styles.track}>
        <View style={styles.bar(percent)} />
      </View>
      <AppText variant="label" color="accent">
        {t('meetings.status.processing', { percent })}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {t('meetings.processing.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
  bar: (percent: number) => ({
    width: `${percent}%`,
    height: theme.spacing.sm,
    backgroundColor: theme.colors.accent,
  }),
}));

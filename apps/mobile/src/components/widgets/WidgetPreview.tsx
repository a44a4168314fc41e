import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { joinDetails } from '../../i18n/formatters';
import type { WidgetEntry } from '../../lib/widgetTimeline';
import { AppText } from '../AppText';

const SMALL_WIDGET_SIZE = 170;

type Props = { entry: WidgetEntry };

export function WidgetPreview({ entry: { label, title, detail, tasksText } }: Props) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(t('widgets.preview'), label, title, detail, tasksText)}
      style={styles.wallpaper}
    >
      <View style={styles.widget}>
        <View>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="strong" numberOfLines={detail ? 2 : 3}>
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <AppText variant="label" color="accent">
          {tasksText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  wallpaper: {
    alignItems: 'center',
    padding: theme.spacing.lg,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.primary,
  },
  widget: {
    width: SMALL_WIDGET_SIZE,
    minHeight: SMALL_WIDGET_SIZE,
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.card,
  },
}));

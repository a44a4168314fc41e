import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { InboxItem } from '../../api/types';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { getCalendarDate } from '../../lib/dates';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = { item: InboxItem };

/** The time of an item from today or the day of an older one, and a dot while it is unread. */
export function ReceivedTime({ item: { receivedAt, read } }: Props) {
  const { t } = useTranslation();
  const { startOfToday, timeZone } = useClock();
  const { formatDay, formatTime } = useFormatters();

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {receivedAt >= startOfToday
          ? formatTime(receivedAt)
          : formatDay(getCalendarDate(receivedAt, timeZone))}
      </AppText>
      {!read && <Icon name="ellipse" size={10} label={t('inbox.unread')} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));

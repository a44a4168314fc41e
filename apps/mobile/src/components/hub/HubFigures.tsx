import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Figure } from './Figure';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { getCalendarDate } from '../../lib/dates';
import { isDealOpen, sumByCurrency } from '../../lib/deals';
import { selectUpcomingMeetings } from '../../lib/meetings';
import type { RelatedRecords } from '../../lib/relatedRecords';

type Props = { related: RelatedRecords };

export function HubFigures({ related }: Props) {
  const { t } = useTranslation();
  const clock = useClock();
  const { formatDay, formatTime, formatMoney } = useFormatters();
  const openTotals = sumByCurrency(related.deal.filter(isDealOpen)).map(({ value, currency }) =>
    formatMoney(value, currency),
  );
  const openTaskCount = related.task.filter((task) => task.status === 'open').length;

  function formatNextMeeting(): string {
    const [meeting] = selectUpcomingMeetings(related.meeting, clock.now);
    if (!meeting) return t('hub.noMeeting');
    if (meeting.startsAt < clock.startOfTomorrow) return formatTime(meeting.startsAt);
    return formatDay(getCalendarDate(meeting.startsAt, clock.timeZone));
  }

  return (
    <View style={styles.figures}>
      <Figure label={t('hub.openDeals')} values={openTotals.length > 0 ? openTotals : ['0']} />
      <Figure label={t('hub.openTasks')} values={[String(openTaskCount)]} />
      <Figure label={t('hub.nextMeeting')} values={[formatNextMeeting()]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Meeting } from '../../api/types';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecords';
import { describeCountdown } from '../../i18n/countdown';
import { joinDetails } from '../../i18n/formatters';
import type { CalendarEvent } from '../../lib/calendarEvents';
import { getPlatformName } from '../../lib/callPlatforms';
import { getMeetingEnd } from '../../lib/meetings';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

type Props = { meeting: CalendarEvent & Partial<Pick<Meeting, 'projectId' | 'dealId'>> };

export function NextMeetingSummary({ meeting }: Props) {
  const { title, startsAt, callUrl, location } = meeting;
  const { t } = useTranslation();
  const clock = useClock();
  const formatters = useFormatters();
  const project = useRecord('project', meeting.projectId);
  const parent = useRecord('deal', meeting.dealId) ?? project;
  const company = useRecord('company', parent?.companyId);

  const { formatTime, formatDateTime } = formatters;
  const isRunning = startsAt <= clock.now;
  const start = startsAt < clock.startOfTomorrow ? formatTime(startsAt) : formatDateTime(startsAt);

  return (
    <View style={styles.summary}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {t(isRunning ? 'today.currentMeeting' : 'today.nextMeeting')}
        </AppText>
        <Badge
          icon="time-outline"
          label={describeCountdown(t, formatters, startsAt, clock)}
          isFilled={isRunning}
        />
      </View>
      <AppText variant="heading" numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" numberOfLines={3}>
        {joinDetails(
          `${start}–${formatTime(getMeetingEnd(meeting))}`,
          callUrl && getPlatformName(callUrl),
          location,
          (company ?? parent)?.name,
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
  label: { textTransform: 'uppercase' },
}));

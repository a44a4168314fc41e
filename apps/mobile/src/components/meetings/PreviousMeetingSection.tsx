import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MeetingListItem } from './MeetingListItem';
import type { Meeting } from '../../api/types';
import { useMeetingSummary } from '../../hooks/useMeetingRecords';
import { groupSummaryLines } from '../../lib/summaries';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { Section } from '../Section';

type Props = { meeting: Meeting };

export function PreviousMeetingSection({ meeting }: Props) {
  const { t } = useTranslation();
  const summary = useMeetingSummary(meeting.id);

  return (
    <Section title={t('meetings.brief.lastMeeting')}>
      <CardList>
        <MeetingListItem meeting={meeting} />
        {groupSummaryLines(summary?.lines ?? []).map(({ kind, lines }) => (
          <View key={kind} style={styles.lines}>
            <AppText variant="label" color="textSecondary">
              {t(`review.summary.${kind}`)}
            </AppText>
            {lines.map(({ text }, index) => (
              <View key={index} style={styles.line}>
                <AppText aria-hidden variant="detail">
                  •
                </AppText>
                <AppText variant="detail" style={styles.text}>
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  lines: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  line: { flexDirection: 'row', gap: theme.spacing.sm },
  text: { flex: 1 },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { StartTime } from './StartTime';
import { useMeetingSummary } from '../../hooks/useMeetingRecords';
import { groupSummaryLines } from '../../lib/summaries';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Touchable } from '../Touchable';

type Props = { meetingId: string; onPlay: (startMs: number) => void };

export function SummarySections({ meetingId, onPlay }: Props) {
  const { t } = useTranslation();
  const sections = groupSummaryLines(useMeetingSummary(meetingId)?.lines ?? []);
  if (sections.length === 0) return <Notice message={t('review.summary.empty')} />;

  return sections.map(({ kind, lines }) => (
    <Section key={kind} title={t(`review.summary.${kind}`)}>
      <CardList>
        {lines.map(({ text, startMs }, index) => (
          <Touchable key={index} onPress={() => onPlay(startMs)} style={styles.line}>
            <AppText>{text}</AppText>
            <StartTime startMs={startMs} />
          </Touchable>
        ))}
      </CardList>
    </Section>
  ));
}

const styles = StyleSheet.create((theme) => ({
  line: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
}));

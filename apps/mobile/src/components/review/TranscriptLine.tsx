import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StartTime } from './StartTime';
import type { Speaker } from '../../api/types';
import { useRecordMap } from '../../hooks/useRecords';
import { useSpeakerNames } from '../../hooks/useSpeakerNames';
import { formatElapsedTime } from '../../i18n/formatters';
import { resolveSpeakerId, type Segment } from '../../lib/transcripts';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

type Props = {
  segment: Segment;
  isMarked: boolean;
  onPlay: () => void;
  onCorrect: () => void;
  onEditSpeaker: (speaker: Speaker | undefined) => void;
};

export function TranscriptLine({ segment, isMarked, onPlay, onCorrect, onEditSpeaker }: Props) {
  const { t } = useTranslation();
  const getSpeakerName = useSpeakerNames();
  const speakers = useRecordMap('speaker');
  // The speakers of a cached transcript are gone once the meeting has been processed again.
  const speaker = speakers.get(resolveSpeakerId(speakers, segment.speakerId));
  const name = speaker ? getSpeakerName(speaker) : segment.speaker;

  return (
    <View style={[styles.line, isMarked && styles.marked]}>
      <View style={styles.header}>
        <View style={styles.speaker}>
          <Chip
            icon="person-outline"
            label={name}
            accessibilityLabel={t('review.speakers.edit', { name })}
            isDisabled={!speaker}
            onPress={() => onEditSpeaker(speaker)}
          />
        </View>
        <IconButton
          icon="create-outline"
          color="textSecondary"
          label={t('review.transcript.correctAt', { time: formatElapsedTime(segment.startMs) })}
          onPress={onCorrect}
        />
      </View>
      <Touchable aria-selected={isMarked} onPress={onPlay} style={styles.text}>
        <AppText>
          <StartTime startMs={segment.startMs} /> {segment.text}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    paddingLeft: theme.spacing.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: theme.radius.card,
  },
  marked: { borderColor: theme.colors.accent, backgroundColor: theme.colors.card },
  header: { flexDirection: 'row' },
  speaker: { flex: 1, alignItems: 'flex-start' },
  text: { paddingRight: theme.spacing.md, paddingBottom: theme.spacing.sm },
}));

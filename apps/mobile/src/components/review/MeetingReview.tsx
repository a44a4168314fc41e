import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { PlayerBar } from './PlayerBar';
import { ReviewActions } from './ReviewActions';
import { StepsTab } from './StepsTab';
import { SummaryTab } from './SummaryTab';
import { TranscriptTab } from './TranscriptTab';
import type { Meeting } from '../../api/types';
import { useNotesSharing } from '../../hooks/useNotesSharing';
import { usePlayback } from '../../hooks/usePlayback';
import { useStepReview } from '../../hooks/useStepReview';
import { useTranscript } from '../../hooks/useTranscript';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { StackScreen } from '../StackScreen';

const TABS = ['summary', 'steps', 'transcript'] as const;

type Tab = (typeof TABS)[number];

type Props = {
  meeting: Meeting;
  /** The moment at which the transcript opens. */
  startMs?: number;
};

export function MeetingReview({ meeting, startMs }: Props) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const playback = usePlayback(meeting.id, startMs);
  const stepReview = useStepReview(meeting);
  const transcriptState = useTranscript(meeting);
  const language = transcriptState.transcript?.language ?? meeting.language;
  const sharing = useNotesSharing(meeting, language);
  const stepCount = stepReview.checkedSteps.length;
  const hasPendingSteps = stepReview.steps.some((step) => step.state === 'pending');
  const [tab, setTab] = useState<Tab>(() => {
    if (startMs !== undefined) return 'transcript';
    return hasPendingSteps && meeting.status === 'ready' ? 'steps' : 'summary';
  });

  function changeTab(newTab: Tab): void {
    stepReview.saveAllTitles();
    setTab(newTab);
  }

  const footer = tab === 'steps' && hasPendingSteps && (
    <Button
      label={t('review.steps.createTasks', { stepCount })}
      isDisabled={stepCount === 0}
      onPress={stepReview.createTasks}
    />
  );

  return (
    <StackScreen
      title={meeting.title}
      actions={<ReviewActions meeting={meeting} language={language} sharing={sharing} />}
      footer={footer}
    >
      <View style={styles.controls}>
        {/* On a small phone, the player and the keyboard would leave no room for a step. */}
        {!isKeyboardVisible && (
          <PlayerBar playback={playback} durationMs={meeting.audioDurationMs ?? 0} />
        )}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`review.tabs.${value}`) }))}
          value={tab}
          onChange={changeTab}
        />
      </View>
      {tab === 'summary' && (
        <SummaryTab meeting={meeting} sharing={sharing} onPlay={playback.playFrom} />
      )}
      {tab === 'steps' && (
        <StepsTab meetingId={meeting.id} review={stepReview} onPlay={playback.playFrom} />
      )}
      {tab === 'transcript' && <TranscriptTab {...transcriptState} playback={playback} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: {
    gap: theme.spacing.md,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
  },
}));

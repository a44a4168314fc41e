import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { ConsentReminder } from './ConsentReminder';
import { LevelMeter } from './LevelMeter';
import { ProjectOrDealChip } from './ProjectOrDealChip';
import { RecorderControls } from './RecorderControls';
import { RecorderNotes } from './RecorderNotes';
import { RecordingClock } from './RecordingClock';
import { SpokenLanguageChip } from './SpokenLanguageChip';
import type { Meeting } from '../../api/types';
import type { ActiveRecording } from '../../state/recording/recordingStore';
import { ChipRow } from '../ChipRow';
import { Notice } from '../Notice';

// The distance from the keyboard to the caret, which leaves room for the "Done" button.
const KEYBOARD_CLEARANCE = 80;

type Props = {
  active: ActiveRecording;
  /** undefined when the meeting was deleted during its recording. */
  meeting: Meeting | undefined;
};

export function ActiveRecorder({ active, meeting }: Props) {
  const { t } = useTranslation();
  const isRunning = active.state === 'running';

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View style={styles.content}>
          <ConsentReminder />
          {active.isNearLimit && <Notice tone="warning" message={t('recorder.nearLimit')} />}
          {active.state === 'interrupted' && (
            <Notice tone="warning" message={t('recorder.interruptedHint')} />
          )}
          <RecordingClock active={active} />
          <LevelMeter isRunning={isRunning} />
          {meeting && (
            <View style={styles.details}>
              <ChipRow isCentered>
                <SpokenLanguageChip meeting={meeting} />
                <ProjectOrDealChip meeting={meeting} />
              </ChipRow>
              <RecorderNotes meeting={meeting} />
            </View>
          )}
        </View>
      </KeyboardAwareScrollView>
      <RecorderControls isRunning={isRunning} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  details: { gap: theme.spacing.sm },
}));

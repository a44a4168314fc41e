import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native-unistyles';

import { StartTime } from './StartTime';
import type { NextStep } from '../../api/types';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props = {
  step: NextStep;
  /** Without it, a tap opens the meeting's transcript at the quote. */
  onPlay?: (startMs: number) => void;
};

/** Renders nothing for a step that was added by hand. */
export function StepQuote({ step: { meetingId, quote, startMs }, onPlay }: Props) {
  const navigation = useNavigation();
  if (quote === null || startMs === null) return null;

  const openTranscript = () =>
    navigation.dispatch(StackActions.push('Meeting', { id: meetingId, startMs }));

  return (
    <Touchable onPress={onPlay ? () => onPlay(startMs) : openTranscript} style={styles.quote}>
      <AppText variant="detail" color="textSecondary">
        <StartTime startMs={startMs} /> “{quote}”
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: { justifyContent: 'center' },
});

import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { RecorderButton } from './RecorderButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecording } from '../../hooks/useRecording';
import { AppText } from '../AppText';
import { Button } from '../Button';

type Props = { isRunning: boolean };

export function RecorderControls({ isRunning }: Props) {
  const { t } = useTranslation();
  const recording = useRecording();
  const { runAction: togglePause } = useAsyncAction(() => recording.setPaused(isRunning));
  const { runAction: stopRecording } = useAsyncAction(recording.stopRecording);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // On a small phone, the keyboard and these buttons together would leave no room for the notes.
  if (isKeyboardVisible) {
    return <Button variant="text" label={t('common.done')} onPress={Keyboard.dismiss} />;
  }

  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        <RecorderButton
          icon={isRunning ? 'pause' : 'mic'}
          label={t(isRunning ? 'recorder.pause' : 'recorder.resume')}
          backgroundColor={isRunning ? 'headerButton' : 'primary'}
          onPress={togglePause}
        />
        <RecorderButton
          icon="stop"
          label={t('recorder.stop')}
          backgroundColor="recording"
          onPress={stopRecording}
        />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('recorder.savedHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: theme.spacing.xxl },
}));

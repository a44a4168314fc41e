import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useIsOnline } from '../../hooks/useAccount';
import { useVoice } from '../../hooks/useAssistant';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

// A thumb drifts while the user speaks, which must not end the clip.
const PRESS_RETENTION_OFFSET = 200;

export function TalkButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, startClip, stopClip } = useVoice();
  const isListening = status === 'starting' || status === 'recording';
  const canStart = status === 'idle' && isOnline;
  const toggleClip = isListening ? stopClip : startClip;

  // A clip that was toggled on must not keep recording after the user leaves the screen.
  useFocusEffect(useCallback(() => () => void stopClip(), [stopClip]));

  return (
    <Touchable
      aria-label={t(isListening ? 'assistant.voice.stop' : 'assistant.voice.label')}
      accessibilityHint={t('assistant.voice.toggleHint')}
      disabled={!isListening && !canStart}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startClip}
      onPressOut={stopClip}
      // A screen reader's double tap arrives as a tap on iOS, and as this action on Android.
      onAccessibilityTap={toggleClip}
      accessibilityActions={[{ name: 'activate', label: t('assistant.voice.toggle') }]}
      onAccessibilityAction={toggleClip}
      style={[styles.button, status === 'recording' && styles.recording]}
    >
      {status === 'transcribing' ? (
        <Spinner color="onPrimary" />
      ) : (
        <Icon name="mic" size={22} color="onPrimary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.sizes.control,
    height: theme.sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
  recording: { backgroundColor: theme.colors.recording },
}));

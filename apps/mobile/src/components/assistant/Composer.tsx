import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TalkButton } from './TalkButton';
import { VoiceStatus } from './VoiceStatus';
import { useIsOnline } from '../../hooks/useAccount';
import { useComposer } from '../../hooks/useAssistant';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ACTION_TYPES, type ActionType } from '../../lib/drafts';
import { MAX_MESSAGE_LENGTH } from '../../lib/drafts';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Notice } from '../Notice';

const MAX_INPUT_HEIGHT = 112;

export function Composer() {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isOnline = useIsOnline();
  const { text, setText, sendText } = useComposer((state) => state);
  const isBlank = text.trim() === '';
  const { runAction: sendMessage, isRunning } = useAsyncAction(() => {
    // On a small phone the keyboard would cover the card that the user has to check.
    Keyboard.dismiss();
    return sendText();
  });

  function insertPrefix(actionType: ActionType): void {
    setText(t(`assistant.prefixes.${actionType}`));
    inputRef.current?.focus();
  }

  return (
    <View style={styles.composer}>
      {isBlank && (
        <ChipRow isScrollable>
          {ACTION_TYPES.map((actionType) => (
            <Chip
              key={actionType}
              label={t(`assistant.suggestions.${actionType}`)}
              onPress={() => insertPrefix(actionType)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.column}>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message={t('common.needsConnection')}
          />
        )}
        <VoiceStatus />
        <View style={styles.row}>
          <View style={styles.inputFrame}>
            <InputBox
              ref={inputRef}
              aria-label={t('assistant.inputLabel')}
              placeholder={t('assistant.placeholder')}
              value={text}
              maxLength={MAX_MESSAGE_LENGTH}
              multiline
              onChangeText={setText}
              style={styles.input}
              trailing={
                !isBlank && (
                  <IconButton
                    icon="send"
                    label={t('assistant.send')}
                    isDisabled={isRunning || !isOnline}
                    onPress={sendMessage}
                  />
                )
              }
            />
          </View>
          <TalkButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // When the keyboard leaves too little room, the top is clipped rather than the input.
  composer: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingVertical: theme.spacing.sm,
  },
  column: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm },
  inputFrame: { flex: 1 },
  input: { minHeight: theme.sizes.touchTarget, maxHeight: MAX_INPUT_HEIGHT },
}));

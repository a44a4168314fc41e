import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useAppServices';
import { useVoice } from '../../hooks/useAssistant';
import { MAX_CLIP_DURATION_MS } from '../../state/assistant/voiceStore';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';

export function VoiceStatus() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { status, problem, transcribeClip, discardClip } = useVoice();

  if (status === 'recording') {
    return (
      <Notice
        icon="mic"
        message={t('assistant.voice.recording', { limit: MAX_CLIP_DURATION_MS / 1000 })}
      />
    );
  }
  if (status === 'transcribing') return <Notice message={t('assistant.voice.transcribing')} />;
  if (status === 'failed') {
    return (
      <>
        <Notice tone="warning" message={t('assistant.voice.failed')} />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.delete')}
            isStretched
            onPress={discardClip}
          />
          <Button label={t('common.retry')} isStretched onPress={transcribeClip} />
        </ButtonRow>
      </>
    );
  }
  if (!problem) return null;
  return (
    <>
      <Notice message={t(`assistant.voice.problems.${problem}`)} />
      {problem === 'permission_denied' && (
        <Button
          variant="secondary"
          label={t('common.openSystemSettings')}
          onPress={system.openSettings}
        />
      )}
    </>
  );
}

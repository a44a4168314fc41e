import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSendBot } from '../../hooks/useSendBot';
import { useStartRecording } from '../../hooks/useStartRecording';
import { hasActiveBot, type BotTarget } from '../../lib/meetings';
import { isWebUrl } from '../../lib/urls';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';

type Props = {
  target: BotTarget;
  status: Meeting['status'];
  /** Whether this phone is recording target. */
  isRecordingHere?: boolean;
  resolveMeetingId: () => string;
};

export function CaptureButtons({ target, status, isRecordingHere, resolveMeetingId }: Props) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const startRecording = useStartRecording();
  const { sendBot, isSending, refusal } = useSendBot(target, resolveMeetingId);
  // Other clients can store any text as the link.
  const joinUrl = target.callUrl && isWebUrl(target.callUrl) ? target.callUrl : null;

  function getBotLabel(): string {
    if (hasActiveBot(status)) return t('meetings.bot.sent');
    return t(status === 'failed' ? 'meetings.bot.tryAgain' : 'meetings.bot.send');
  }

  function getRecordLabel(): string {
    if (isRecordingHere) return t('meetings.openRecorder');
    return t(status === 'failed' ? 'meetings.recordNow' : 'meetings.record');
  }

  return (
    <>
      <ButtonRow>
        {joinUrl !== null && (
          <Button
            icon="videocam"
            label={t('meetings.join')}
            onPress={() => openUrl(joinUrl)}
            isStretched
          />
        )}
        {status !== 'recording' && (
          <Button
            variant="secondary"
            label={getBotLabel()}
            isLoading={isSending}
            isDisabled={hasActiveBot(status)}
            onPress={sendBot}
            isStretched
          />
        )}
        <Button
          variant={joinUrl ? 'secondary' : 'primary'}
          icon="mic"
          label={getRecordLabel()}
          onPress={() => startRecording(resolveMeetingId())}
          isStretched
        />
      </ButtonRow>
      {refusal && <Notice tone="error" message={t(`meetings.bot.refusals.${refusal}`)} />}
    </>
  );
}

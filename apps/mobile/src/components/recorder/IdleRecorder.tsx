import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecording, useRecordingState } from '../../hooks/useRecording';
import { Button } from '../Button';
import { LoadingState } from '../LoadingState';
import { StatusMessage } from '../StatusMessage';

/** The Recorder without a recording: before a start, during one, or after one failed. */
export function IdleRecorder() {
  const { t } = useTranslation();
  const { startRecording, retryStart, clearStartFailure } = useRecording();
  const isStarting = useRecordingState((state) => state.isStarting);
  const startFailure = useRecordingState((state) => state.startFailure);
  const { runAction: openSettings } = useAsyncAction(useDevice().system.openSettings);

  useEffect(() => clearStartFailure, [clearStartFailure]);

  if (isStarting) return <LoadingState />;
  if (!startFailure) {
    return (
      <StatusMessage
        icon="mic-outline"
        title={t('recorder.idleTitle')}
        message={t('recorder.idleMessage')}
      >
        <Button icon="mic" label={t('recorder.start')} onPress={() => void startRecording()} />
      </StatusMessage>
    );
  }

  const isDenied = startFailure !== 'unavailable';
  return (
    <StatusMessage
      icon={
        startFailure === 'notifications_denied' ? 'notifications-off-outline' : 'mic-off-outline'
      }
      title={t(`recorder.startFailure.${startFailure}.title`)}
      message={t(`recorder.startFailure.${startFailure}.message`)}
    >
      {isDenied && <Button label={t('common.openSystemSettings')} onPress={openSettings} />}
      <Button
        variant={isDenied ? 'secondary' : 'primary'}
        label={t('common.retry')}
        onPress={retryStart}
      />
    </StatusMessage>
  );
}

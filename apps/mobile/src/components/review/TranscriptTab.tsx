import { useTranslation } from 'react-i18next';

import { TranscriptList } from './TranscriptList';
import { useIsOnline } from '../../hooks/useAccount';
import type { Playback } from '../../hooks/usePlayback';
import type { TranscriptState } from '../../hooks/useTranscript';
import { Button } from '../Button';
import { LoadingState } from '../LoadingState';
import { ScrollContent } from '../ScrollContent';
import { StatusMessage } from '../StatusMessage';

type Props = TranscriptState & { playback: Playback };

export function TranscriptTab({
  transcript,
  hasLoadFailed,
  retryLoad,
  correctSegment,
  playback,
}: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (transcript) {
    return (
      <TranscriptList
        segments={transcript.segments}
        playback={playback}
        onCorrect={correctSegment}
      />
    );
  }
  if (!hasLoadFailed) return <LoadingState />;
  return (
    <ScrollContent>
      <StatusMessage
        icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
        title={t(isOnline ? 'review.transcript.failed' : 'common.needsConnection')}
        message={isOnline ? undefined : t('review.transcript.offline')}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={retryLoad} />
      </StatusMessage>
    </ScrollContent>
  );
}

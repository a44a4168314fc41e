import { ImportAudioButton } from './ImportAudioButton';
import { MeetingActions } from './MeetingActions';
import { MeetingBrief } from './MeetingBrief';
import { MeetingDetails } from './MeetingDetails';
import { MeetingMenu } from './MeetingMenu';
import { NotesSection } from './NotesSection';
import { ProcessingCard } from './ProcessingCard';
import { ProcessingFailureCard } from './ProcessingFailureCard';
import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useMeetingStatus } from '../../hooks/useMeetingStatus';
import { UploadStatus } from '../recorder/UploadStatus';
import { LinksSection } from '../records/LinksSection';
import { ScrollContent } from '../ScrollContent';
import { StackScreen } from '../StackScreen';

type Props = { meeting: Meeting };

/** The screen of a meeting that has no review to show. */
export function MeetingOverview({ meeting }: Props) {
  const { pullChanges } = useSession();
  const { status, upload } = useMeetingStatus(meeting);
  const hasAudio = meeting.audioPath !== null || upload !== null;
  const canImport = !hasAudio && (status === 'scheduled' || status === 'failed');

  return (
    <StackScreen title={meeting.title} actions={<MeetingMenu meeting={meeting} />}>
      <ScrollContent onRefresh={pullChanges}>
        <UploadStatus meetingId={meeting.id} />
        {meeting.status === 'processing' && (
          <ProcessingCard percent={meeting.processingPercent ?? 0} />
        )}
        {hasAudio && status === 'failed' && <ProcessingFailureCard meeting={meeting} />}
        {!hasAudio && <MeetingActions meeting={meeting} />}
        <MeetingDetails meeting={meeting} />
        {canImport && <ImportAudioButton meetingId={meeting.id} />}
        {!hasAudio && <MeetingBrief meeting={meeting} />}
        <NotesSection meeting={meeting} />
        <LinksSection reference={{ type: 'meeting', id: meeting.id }} />
      </ScrollContent>
    </StackScreen>
  );
}

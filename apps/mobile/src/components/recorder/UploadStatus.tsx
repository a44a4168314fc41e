import { UploadCard } from './UploadCard';
import { useRecordingState } from '../../hooks/useRecording';

type Props = { meetingId: string };

/** Shows each recording of the meeting that the server does not have yet. */
export function UploadStatus({ meetingId }: Props) {
  const uploads = useRecordingState((state) => state.uploads);

  return uploads
    .filter((upload) => upload.meetingId === meetingId)
    .map((upload) => <UploadCard key={upload.id} upload={upload} />);
}

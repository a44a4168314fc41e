import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActiveRecordingBar } from './ActiveRecordingBar';
import { UnsentRecordingsBar } from './UnsentRecordingsBar';
import { useRecordingState } from '../../hooks/useRecording';
import { isMeetingRoute } from '../../navigation/meetingRoute';
import { needsUserAction } from '../../sync/uploads';

/** Leads from any screen to the active recording, and to audio that waits for a decision. */
export function RecordingBar() {
  const { t } = useTranslation();
  const route = useRoute();
  const active = useRecordingState((state) => state.active);
  // A meeting's screen shows its own uploads.
  const uploads = useRecordingState((state) => state.uploads)
    .filter(needsUserAction)
    .filter((upload) => !isMeetingRoute(route, upload.meetingId));
  const [oldestUpload] = uploads;

  if (route.name === 'Recorder') return null;
  return (
    <>
      {active && <ActiveRecordingBar active={active} />}
      {oldestUpload && (
        <UnsentRecordingsBar
          message={t(`recorder.upload.title.${oldestUpload.state}`)}
          uploads={uploads}
        />
      )}
    </>
  );
}

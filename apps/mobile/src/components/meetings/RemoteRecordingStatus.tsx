import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useAccount';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { meetingId: string };

/** The other device may never upload. If it does after the reset, its audio is still accepted. */
export function RemoteRecordingStatus({ meetingId }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();

  return (
    <>
      <Notice message={t('meetings.recordingElsewhere')} />
      <Button
        variant="text"
        label={t('meetings.resetRecording')}
        onPress={() => updateRecord('meeting', meetingId, { status: 'scheduled' })}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useDevice } from './useAppServices';
import { useRecording } from './useRecording';
import { useToast } from './useToast';

/** Returns a function that lets the user pick an audio or video file as a meeting's recording. */
export function useImportAudio(): (meetingId: string) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { importAudio } = useRecording();
  const { showMessage } = useToast();

  return async (meetingId) => {
    const file = await files.pickFile(['audio/*', 'video/*']);
    const refusal = file && (await importAudio(meetingId, file));
    if (refusal) showMessage(t(`recorder.importRefusal.${refusal}`));
  };
}

import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useImportAudio } from '../../hooks/useImportAudio';
import { Button } from '../Button';

type Props = { meetingId: string };

export function ImportAudioButton({ meetingId }: Props) {
  const { t } = useTranslation();
  const { runAction: importAudio, isRunning } = useAsyncAction(useImportAudio());

  return (
    <Button
      variant="text"
      icon="folder-open-outline"
      label={t('meetings.importFile')}
      isLoading={isRunning}
      onPress={() => importAudio(meetingId)}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { ActiveRecorder } from '../components/recorder/ActiveRecorder';
import { IdleRecorder } from '../components/recorder/IdleRecorder';
import { RecorderMenu } from '../components/recorder/RecorderMenu';
import { ScrollContent } from '../components/ScrollContent';
import { StackScreen } from '../components/StackScreen';
import { useDarkTheme } from '../hooks/useDarkTheme';
import { useRecorderExit } from '../hooks/useRecorderExit';
import { useRecordingState } from '../hooks/useRecording';
import { useRecord } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/types';

export function RecorderScreen({ navigation }: ScreenProps<'Recorder'>) {
  const { t } = useTranslation();
  const active = useRecordingState((state) => state.active);
  const meeting = useRecord('meeting', active?.meetingId);
  const title = meeting?.title ?? t('recorder.title');
  useDarkTheme();
  useRecorderExit(navigation);

  return (
    <StackScreen
      title={title}
      backIcon="chevron-down"
      actions={active && <RecorderMenu title={title} meeting={meeting} />}
    >
      {active ? (
        <ActiveRecorder active={active} meeting={meeting} />
      ) : (
        <ScrollContent>
          <IdleRecorder />
        </ScrollContent>
      )}
    </StackScreen>
  );
}

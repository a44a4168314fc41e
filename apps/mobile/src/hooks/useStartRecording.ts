import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecording } from './useRecording';
import { useToast } from './useToast';

/** Returns a function that opens the Recorder and starts, for a new meeting without meetingId. */
export function useStartRecording(): (meetingId?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, startRecording } = useRecording();
  const { showMessage } = useToast();

  return (meetingId) => {
    const { active } = store.getState();
    if (active && active.meetingId !== meetingId) showMessage(t('recorder.alreadyRecording'));
    void startRecording(meetingId);
    navigation.navigate('Recorder');
  };
}

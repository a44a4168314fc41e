import { MeetingForm } from '../components/forms/MeetingForm';
import { useRecordForm } from '../hooks/useRecordForm';
import type { ScreenProps } from '../navigation/types';

export function MeetingFormScreen({ route }: ScreenProps<'MeetingForm'>) {
  return <MeetingForm {...useRecordForm('meeting', route.params)} />;
}

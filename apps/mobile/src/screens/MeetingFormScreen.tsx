import { MeetingForm } from '../components/forms/MeetingForm';
import { useClock } from '../hooks/useLocale';
import { useRecordForm } from '../hooks/useRecordForm';
import { getNextHalfHour } from '../lib/dates';
import type { ScreenProps } from '../navigation/types';

export function MeetingFormScreen({ route }: ScreenProps<'MeetingForm'>) {
  const { now } = useClock();
  const { initialValues, ...formProps } = useRecordForm('meeting', route.params);

  return (
    <MeetingForm
      {...formProps}
      initialValues={{ startsAt: getNextHalfHour(now), ...initialValues }}
    />
  );
}

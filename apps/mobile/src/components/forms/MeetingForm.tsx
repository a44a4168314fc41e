import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { FormScreen } from './FormScreen';
import { MeetingFields } from './MeetingFields';
import { useClock } from '../../hooks/useLocale';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { getNextHalfHour } from '../../lib/dates';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { meetingSchema } from '../../lib/recordSchemas';

export function MeetingForm({ initialValues, ...screenProps }: RecordFormProps<'meeting'>) {
  const { now } = useClock();
  const form = useForm({
    resolver: zodResolver(meetingSchema),
    defaultValues: { ...RECORD_DEFAULTS.meeting, startsAt: getNextHalfHour(now), ...initialValues },
  });

  return (
    <FormScreen form={form} {...screenProps}>
      <FormProvider {...form}>
        <MeetingFields />
      </FormProvider>
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeadlineInput } from './DeadlineInput';
import { FormScreen } from './FormScreen';
import { RecordField } from './RecordField';
import { SegmentedField } from './SegmentedField';
import { TextInputField } from './TextInputField';
import type { RecordFormProps } from '../../hooks/useRecordForm';
import { RECORD_DEFAULTS } from '../../lib/recordDefaults';
import { TASK_PRIORITIES, taskSchema } from '../../lib/recordSchemas';

export function TaskForm({ initialValues, ...screenProps }: RecordFormProps<'task'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(taskSchema),
    defaultValues: {
      ...RECORD_DEFAULTS.task,
      ...initialValues,
      // The server derives dueAt from dueDate; the user chose no time.
      ...(initialValues.dueDate && { dueAt: null }),
    },
  });
  const { control } = form;
  const dueDate = useController({ control, name: 'dueDate' });
  const dueAt = useController({ control, name: 'dueAt' });

  return (
    <FormScreen form={form} {...screenProps}>
      <TextInputField
        control={control}
        name="title"
        label={t('records.fields.title')}
        autoFocus={!initialValues.title}
      />
      <DeadlineInput
        value={{ dueDate: dueDate.field.value, dueAt: dueAt.field.value }}
        errorCode={(dueDate.fieldState.error ?? dueAt.fieldState.error)?.message}
        onChange={(deadline) => {
          dueDate.field.onChange(deadline.dueDate);
          dueAt.field.onChange(deadline.dueAt);
        }}
      />
      <SegmentedField
        control={control}
        name="priority"
        label={t('records.fields.priority')}
        options={TASK_PRIORITIES.map((value) => ({ value, label: t(`records.priority.${value}`) }))}
      />
      <RecordField
        control={control}
        name="assigneeContactId"
        type="contact"
        label={t('records.fields.assignee')}
        placeholder={t('common.me')}
      />
      <RecordField control={control} name="projectId" type="project" />
      <RecordField control={control} name="dealId" type="deal" />
      <RecordField control={control} name="contactId" type="contact" />
      <TextInputField control={control} name="notes" label={t('records.fields.notes')} multiline />
    </FormScreen>
  );
}

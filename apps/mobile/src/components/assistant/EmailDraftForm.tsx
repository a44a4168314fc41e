import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DraftFormProps } from './draftFormProps';
import { useRecordMap } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { addRecipient, emailDraftSchema } from '../../lib/draftSchemas';
import { Button } from '../Button';
import { FormScreen } from '../forms/FormScreen';
import { RecordPicker } from '../forms/RecordPicker';
import { EMAIL_INPUT_PROPS, TextInputField } from '../forms/TextInputField';

export function EmailDraftForm({ draft, title, onSave }: DraftFormProps<'send_email'>) {
  const { t } = useTranslation();
  const { showMessage } = useToast();
  const contacts = useRecordMap('contact');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { to, subject, body } = draft.payload;
  const form = useForm({
    resolver: zodResolver(emailDraftSchema),
    mode: 'onTouched',
    defaultValues: { to: to.join(', '), subject, body },
  });
  const { control } = form;

  function addContact(contactId: string): void {
    const address = contacts.get(contactId)?.email;
    if (!address) return showMessage(t('assistant.noAddress'));
    form.setValue('to', addRecipient(form.getValues('to'), address), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen title={title} form={form} onSubmit={(_values, changes) => onSave(changes)}>
      <TextInputField
        control={control}
        name="to"
        label={t('assistant.fields.to')}
        hint={t('assistant.recipientsHint')}
        {...EMAIL_INPUT_PROPS}
      />
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('assistant.addRecipient')}
        onPress={() => setIsPickerOpen(true)}
      />
      <TextInputField control={control} name="subject" label={t('assistant.fields.subject')} />
      <TextInputField
        control={control}
        name="body"
        label={t('assistant.fields.body')}
        autoFocus={subject !== '' && body === ''}
        multiline
      />
      {isPickerOpen && (
        <RecordPicker
          title={t('records.types.contact')}
          types={['contact']}
          onSelect={({ id }) => addContact(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}

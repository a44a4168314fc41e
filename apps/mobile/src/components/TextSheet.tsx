import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { Button } from './Button';
import { Notice } from './Notice';
import { useDiscardConfirmation } from '../hooks/useDiscardGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { TextInputField } from './forms/TextInputField';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  label: string;
  schema: z.ZodType<string, string>;
  initialText?: string;
  isMultiline?: boolean;
  /** Called only when the text has changed. */
  onSave: (text: string) => void;
  /** Also called after a save. */
  onClose: () => void;
};

/** A sheet that edits one text, and asks before discarding it. */
export function TextSheet({
  title,
  label,
  schema,
  initialText = '',
  isMultiline,
  onSave,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { submitForm, errorMessage } = useFormSubmit(form, ({ text }) => {
    if (text !== initialText) onSave(text);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (form.getValues('text') === initialText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextInputField
          control={form.control}
          name="text"
          label={label}
          autoFocus
          multiline={isMultiline}
          {...(!isMultiline && { returnKeyType: 'done', onSubmitEditing: submitForm })}
        />
      </ScrollView>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}

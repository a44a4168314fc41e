import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldErrors } from '../../api/errors';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showFieldErrors, useFormSubmit } from '../../hooks/useFormSubmit';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { FormContent } from './FormContent';
import { StackScreen } from '../StackScreen';

type Props<Input extends FieldValues, Output extends FieldValues> = {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  initialErrors?: FieldErrors;
  submitLabel?: string;
  isDestructive?: boolean;
  onSubmit: (values: Output, changedValues: Partial<Output>) => unknown;
  children: ReactNode;
};

/** A modal form. It asks before discarding input, and closes once onSubmit has resolved. */
export function FormScreen<Input extends FieldValues, Output extends FieldValues>({
  title,
  form,
  initialErrors,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const changedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
    await onSubmit(values, Object.fromEntries(changedEntries) as Partial<Output>);
    setIsSaved(true);
  });

  useDiscardGuard(isDirty && !isSaved);

  // The screen closes in an effect, after the render that has lifted the discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  useEffect(() => {
    if (initialErrors) showFieldErrors(form, initialErrors);
  }, [form, initialErrors]);

  const footer = (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isSubmitting}
        isDisabled={isSaved}
        onPress={submitForm}
      />
    </>
  );

  return (
    <StackScreen title={title} backIcon="close" footer={footer}>
      <FormContent>{children}</FormContent>
    </StackScreen>
  );
}

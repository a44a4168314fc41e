import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { readResponse } from '../api/client';
import { AuthScreen } from '../components/auth/AuthScreen';
import { Button } from '../components/Button';
import { EMAIL_INPUT_PROPS, TextInputField } from '../components/forms/TextInputField';
import { Notice } from '../components/Notice';
import { useAppServices } from '../hooks/useAppServices';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { emailSchema } from '../lib/fieldSchemas';
import type { ScreenProps } from '../navigation/types';

const resetSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { publicApi } = useAppServices();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    setRecipient(undefined);
    await readResponse(publicApi.POST('/auth/password-reset', { body }));
    setRecipient(body.email);
  });

  return (
    <AuthScreen title={t('auth.resetTitle')}>
      <TextInputField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.resetIntro')}
        autoComplete="email"
        returnKeyType="send"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submitForm}
        {...EMAIL_INPUT_PROPS}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {recipient ? (
        <Notice tone="success" message={t('auth.resetLinkSent', { email: recipient })} />
      ) : null}
      <Button label={t('auth.sendResetLink')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label={t('auth.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthScreen>
  );
}

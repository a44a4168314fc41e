import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { readResponse } from '../api/client';
import { AuthScreen } from '../components/auth/AuthScreen';
import { Button } from '../components/Button';
import { PasswordField } from '../components/forms/PasswordField';
import { EMAIL_INPUT_PROPS, TextInputField } from '../components/forms/TextInputField';
import { Notice } from '../components/Notice';
import { useAppServices } from '../hooks/useAppServices';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { emailSchema, nameSchema, newPasswordSchema } from '../lib/fieldSchemas';
import type { ScreenProps } from '../navigation/types';
import { getProfileFields } from '../state/profileSync';

const registrationSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegistrationScreen({ navigation }: ScreenProps<'Registration'>) {
  const { t } = useTranslation();
  const { publicApi, authStore, localeStore } = useAppServices();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const body = { ...values, ...getProfileFields(localeStore.getState()) };
    authStore.getState().signIn(await readResponse(publicApi.POST('/auth/register', { body })));
  });

  return (
    <AuthScreen title={t('auth.signUpTitle')}>
      <TextInputField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextInputField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        {...EMAIL_INPUT_PROPS}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button label={t('auth.signUp')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label={t('auth.goToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { readResponse } from '../api/client';
import { AuthScreen } from '../components/auth/AuthScreen';
import { HostedLoginButton } from '../components/auth/HostedLoginButton';
import { Button } from '../components/Button';
import { PasswordField } from '../components/forms/PasswordField';
import { EMAIL_INPUT_PROPS, TextInputField } from '../components/forms/TextInputField';
import { Notice } from '../components/Notice';
import { useAppServices } from '../hooks/useAppServices';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { emailSchema, passwordSchema } from '../lib/fieldSchemas';
import type { ScreenProps } from '../navigation/types';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { publicApi, authStore } = useAppServices();
  const { signIn, expiredEmail, isAccountDeleted } = useStore(authStore);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    signIn(await readResponse(publicApi.POST('/auth/login', { body })));
  });

  return (
    <AuthScreen title={t('auth.signInTitle')}>
      {expiredEmail ? <Notice message={t('auth.expired')} /> : null}
      {isAccountDeleted && <Notice tone="success" message={t('auth.accountDeleted')} />}
      <TextInputField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        {...EMAIL_INPUT_PROPS}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
      <HostedLoginButton />
      <View>
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        />
        <Button
          variant="text"
          label={t('auth.goToSignUp')}
          onPress={() => navigation.navigate('Registration')}
        />
      </View>
    </AuthScreen>
  );
}

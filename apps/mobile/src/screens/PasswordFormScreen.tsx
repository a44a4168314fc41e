import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { readResponse } from '../api/client';
import { FormScreen } from '../components/forms/FormScreen';
import { PasswordField } from '../components/forms/PasswordField';
import { Notice } from '../components/Notice';
import { useSession } from '../hooks/useAccount';
import { useToast } from '../hooks/useToast';
import { newPasswordSchema, passwordSchema } from '../lib/fieldSchemas';

const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordFormScreen() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { showMessage } = useToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function changePassword(body: z.output<typeof passwordChangeSchema>): Promise<void> {
    await readResponse(api.POST('/account/password', { body }));
    showMessage(t('settings.password.changed'));
  }

  return (
    <FormScreen title={t('settings.password.title')} form={form} onSubmit={changePassword}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoComplete="current-password"
        autoFocus
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Notice message={t('settings.password.otherDevices')} />
    </FormScreen>
  );
}

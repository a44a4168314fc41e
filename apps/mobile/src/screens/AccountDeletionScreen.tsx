import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CardList } from '../components/CardList';
import { FormScreen } from '../components/forms/FormScreen';
import { PasswordField } from '../components/forms/PasswordField';
import { Notice } from '../components/Notice';
import { DeletedDataCard } from '../components/settings/DeletedDataCard';
import { ExportItem } from '../components/settings/ExportItem';
import { useSyncState } from '../hooks/useAccount';
import { useAppServices } from '../hooks/useAppServices';
import { passwordSchema } from '../lib/fieldSchemas';

const deletionSchema = z.object({ password: passwordSchema });

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const { authStore } = useAppServices();
  const { email } = useSyncState((state) => state.user);
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } });

  return (
    <FormScreen
      title={t('settings.deletion.title')}
      form={form}
      submitLabel={t('settings.deletion.submit')}
      isDestructive
      onSubmit={({ password }) => authStore.getState().deleteAccount(password)}
    >
      <Notice tone="warning" message={t('settings.deletion.warning', { email })} />
      <DeletedDataCard />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <CardList>
        <ExportItem />
      </CardList>
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '../components/AppText';
import { Field } from '../components/forms/Field';
import { FormScreen } from '../components/forms/FormScreen';
import { TextInputField } from '../components/forms/TextInputField';
import { useSession, useSyncState } from '../hooks/useAccount';
import { nameSchema } from '../lib/fieldSchemas';
import { updateProfile } from '../state/profileSync';

const profileSchema = z.object({ displayName: nameSchema });

export function ProfileFormScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { displayName, email } = useSyncState((state) => state.user);
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });

  return (
    <FormScreen
      title={t('settings.profile')}
      form={form}
      onSubmit={(values) => updateProfile(session, values)}
    >
      <TextInputField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Field label={t('auth.email')} hint={t('settings.emailHint')}>
        <AppText selectable>{email}</AppText>
      </Field>
    </FormScreen>
  );
}

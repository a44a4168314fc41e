import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ProviderField } from './ProviderField';
import { ServerFields } from './ServerFields';
import { useMailboxForm } from '../../hooks/useMailboxForm';
import type { Mailbox } from '../../lib/mailboxSettings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormContent } from '../forms/FormContent';
import { PasswordField } from '../forms/PasswordField';
import { EMAIL_INPUT_PROPS, TextInputField } from '../forms/TextInputField';
import { Notice } from '../Notice';
import { StackScreen } from '../StackScreen';

type Props = { mailbox: Mailbox | null; onConnect: () => void };

export function MailboxForm({ mailbox, onConnect }: Props) {
  const { t } = useTranslation();
  const { control, provider, setProvider, submitForm, isSubmitting, errorMessages } =
    useMailboxForm(mailbox, onConnect);
  // On a small phone the errors and the keyboard together would leave no room for the form.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const advice = provider?.advice ?? 'general';

  const footer = (
    <>
      {!isKeyboardVisible &&
        errorMessages.map((message) => <Notice key={message} tone="error" message={message} />)}
      <Button label={t('mailbox.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen title={t('mailbox.connect')} backIcon="close" footer={footer}>
      <FormContent>
        <AppText variant="detail" color="textSecondary">
          {t('mailbox.intro')}
        </AppText>
        <TextInputField
          control={control}
          name="email"
          label={t('mailbox.fields.email')}
          autoComplete="email"
          {...EMAIL_INPUT_PROPS}
        />
        <ProviderField provider={provider} onChange={setProvider} />
        <PasswordField
          control={control}
          name="password"
          label={t('mailbox.fields.password')}
          autoComplete="off"
        />
        <Notice
          tone={advice === 'oauth_only' ? 'warning' : 'info'}
          message={t(`mailbox.advice.${advice}`, { provider: provider?.name })}
        />
        <ServerFields control={control} protocol="imap" />
        <ServerFields control={control} protocol="smtp" />
        <TextInputField
          control={control}
          name="username"
          label={t('mailbox.fields.username')}
          hint={t('mailbox.usernameHint')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          {...EMAIL_INPUT_PROPS}
        />
      </FormContent>
    </StackScreen>
  );
}

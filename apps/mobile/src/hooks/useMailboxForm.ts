import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState, useWatch, type UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSyncState } from './useAccount';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';
import { useCachedMailbox } from './useMailbox';
import { ApiError } from '../api/errors';
import { describeLoginFailures } from '../i18n/mailTexts';
import { mailboxSchema, type Mailbox, type MailboxInput } from '../lib/mailboxSettings';
import {
  findProviderByHost,
  getProviderServers,
  hasSuggestedServers,
  SERVER_FIELD_NAMES,
  suggestServers,
  type MailProvider,
  type ServerInput,
} from '../lib/mailProviders';

/** The state of the form that connects a mailbox, or replaces mailbox. */
export function useMailboxForm(mailbox: Mailbox | null, onConnect: () => void) {
  const { t } = useTranslation();
  const { connectMailbox } = useCachedMailbox();
  const accountEmail = useSyncState((state) => state.user.email);
  const [loginFailures, setLoginFailures] = useState<string[]>([]);
  const form = useForm({
    resolver: zodResolver(mailboxSchema),
    defaultValues: buildDefaultValues(mailbox, accountEmail),
  });
  const { control, getValues, setValue } = form;
  const [email, imapHost] = useWatch({ control, name: ['email', 'imapHost'] });
  const previousEmailRef = useRef(email);
  useDiscardGuard(useFormState({ control }).isDirty);

  // The servers follow the address until the user chooses or edits them.
  useEffect(() => {
    if (hasSuggestedServers(getValues(), previousEmailRef.current)) {
      setServers(setValue, suggestServers(email));
    }
    previousEmailRef.current = email;
  }, [email, getValues, setValue]);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (settings) => {
    Keyboard.dismiss();
    setLoginFailures([]);
    try {
      await connectMailbox(settings);
      onConnect();
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'mailbox_check_failed') throw error;
      setLoginFailures(describeLoginFailures(t, error.fieldErrors));
    }
  });

  return {
    control,
    provider: findProviderByHost(imapHost),
    setProvider: (provider: MailProvider | undefined) =>
      setServers(setValue, getProviderServers(provider)),
    submitForm,
    isSubmitting,
    errorMessages: errorMessage ? [errorMessage] : loginFailures,
  };
}

function buildDefaultValues(mailbox: Mailbox | null, accountEmail: string): MailboxInput {
  if (!mailbox)
    return { ...suggestServers(accountEmail), email: accountEmail, username: '', password: '' };
  return {
    ...mailbox,
    imapPort: String(mailbox.imapPort),
    smtpPort: String(mailbox.smtpPort),
    username: mailbox.username === mailbox.email ? '' : mailbox.username,
    password: '',
  };
}

function setServers(setValue: UseFormSetValue<MailboxInput>, servers: ServerInput): void {
  for (const name of SERVER_FIELD_NAMES) {
    // Validation clears an earlier "required" error, and must not raise one during typing.
    setValue(name, servers[name], { shouldValidate: servers[name] !== '' });
  }
}

import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MailboxInput, MailProtocol } from '../../lib/mailboxSettings';
import { AppText } from '../AppText';
import { SegmentedField } from '../forms/SegmentedField';
import { TextInputField, URL_INPUT_PROPS } from '../forms/TextInputField';

const SECURITY_OPTIONS = [
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'starttls', label: 'STARTTLS' },
];

type Props = { control: Control<MailboxInput, unknown, FieldValues>; protocol: MailProtocol };

export function ServerFields({ control, protocol }: Props) {
  const { t } = useTranslation();
  const labelValues = { protocol: protocol.toUpperCase() };

  return (
    <>
      <AppText variant="heading" role="heading">
        {t(`mailbox.protocols.${protocol}`)}
      </AppText>
      <TextInputField
        control={control}
        name={`${protocol}Host`}
        label={t('mailbox.fields.host', labelValues)}
        {...URL_INPUT_PROPS}
      />
      <TextInputField
        control={control}
        name={`${protocol}Port`}
        label={t('mailbox.fields.port', labelValues)}
        inputMode="numeric"
      />
      <SegmentedField
        control={control}
        name={`${protocol}Security`}
        label={t('mailbox.fields.security', labelValues)}
        options={SECURITY_OPTIONS}
      />
    </>
  );
}

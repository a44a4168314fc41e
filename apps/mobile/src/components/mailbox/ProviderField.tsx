import { useTranslation } from 'react-i18next';

import { MAIL_PROVIDERS, type MailProvider } from '../../lib/mailProviders';
import { PickerField } from '../forms/PickerField';
import { OptionSheet } from '../OptionSheet';

/** undefined stands for a provider that is not in the list. */
type Props = {
  provider: MailProvider | undefined;
  onChange: (provider: MailProvider | undefined) => void;
};

export function ProviderField({ provider, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('mailbox.fields.provider');
  const names = [...MAIL_PROVIDERS.map(({ name }) => name), t('mailbox.otherProvider')];
  const selectedName = provider?.name ?? t('mailbox.otherProvider');

  return (
    <PickerField
      label={label}
      valueLabel={selectedName}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={label}
          options={names.map((name) => ({ value: name, label: name }))}
          value={selectedName}
          onSelect={(newName) => onChange(MAIL_PROVIDERS.find(({ name }) => name === newName))}
          onClose={closePicker}
        />
      )}
    />
  );
}

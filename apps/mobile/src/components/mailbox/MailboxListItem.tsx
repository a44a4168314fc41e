import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useLocale';
import { describeLastSync } from '../../i18n/mailTexts';
import type { Mailbox } from '../../lib/mailboxSettings';
import { ListItem } from '../ListItem';
import { Tile } from '../Tile';

type Props = { mailbox: Mailbox };

export function MailboxListItem({ mailbox }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const hasError = mailbox.errorCode !== null;

  return (
    <ListItem
      title={mailbox.email}
      subtitle={hasError ? t('mailbox.needsAttention') : describeLastSync(t, formatters, mailbox)}
      subtitleColor={hasError ? 'danger' : 'textSecondary'}
      leading={<Tile icon={hasError ? 'warning-outline' : 'mail-outline'} />}
      hasChevron
      onPress={() => navigation.navigate('Mailbox')}
    />
  );
}

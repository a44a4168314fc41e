import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MailboxListItem } from './MailboxListItem';
import { useMailbox } from '../../hooks/useMailbox';
import { CardList } from '../CardList';
import { ListItem } from '../ListItem';
import { Section } from '../Section';
import { Tile } from '../Tile';

export function MailboxSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mailbox } = useMailbox();

  return (
    <Section title={t('mailbox.title')}>
      <CardList>
        {mailbox ? (
          <MailboxListItem mailbox={mailbox} />
        ) : (
          <ListItem
            title={t('mailbox.connect')}
            subtitle={t('mailbox.connectHint')}
            leading={<Tile icon="mail-outline" />}
            hasChevron
            onPress={() => navigation.navigate('Mailbox')}
          />
        )}
      </CardList>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSignOut } from '../../hooks/useSignOut';
import { CardList } from '../CardList';
import { ListItem } from '../ListItem';
import { Section } from '../Section';
import { Tile } from '../Tile';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction: signOut } = useAsyncAction(useSignOut());

  return (
    <Section title={t('settings.account')}>
      <CardList>
        <ListItem
          title={t('settings.password.title')}
          leading={<Tile icon="key-outline" />}
          hasChevron
          onPress={() => navigation.navigate('PasswordForm')}
        />
        <ListItem
          title={t('settings.signOut.action')}
          leading={<Tile icon="log-out-outline" />}
          onPress={signOut}
        />
        <ListItem
          title={t('settings.deletion.title')}
          titleColor="danger"
          leading={<Tile icon="trash-outline" />}
          hasChevron
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </CardList>
    </Section>
  );
}

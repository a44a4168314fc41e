import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExportItem } from './ExportItem';
import { CardList } from '../CardList';
import { ListItem } from '../ListItem';
import { Section } from '../Section';
import { Tile } from '../Tile';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.data')}>
      <CardList>
        <ListItem
          title={t('contactImport.title')}
          subtitle={t('settings.importDetails')}
          leading={<Tile icon="people-outline" />}
          hasChevron
          onPress={() => navigation.navigate('ContactImport')}
        />
        <ExportItem />
      </CardList>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const DELETED_DATA = [
  { name: 'records', icon: 'briefcase-outline' },
  { name: 'meetings', icon: 'mic-outline' },
  { name: 'inbox', icon: 'mail-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
] as const;

/** Lists what deleting the account removes. */
export function DeletedDataCard() {
  const { t } = useTranslation();

  return (
    <Card>
      {DELETED_DATA.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} color="danger" />
          <AppText variant="detail">{t(`settings.deletion.${name}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.md },
}));

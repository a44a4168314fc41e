import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Contact } from '../../api/types';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useOtherRecord } from '../../hooks/useRecords';
import { IconButton } from '../IconButton';
import { ListItem } from '../ListItem';
import { Tile } from '../Tile';

type Props = { contact: Contact; parentId?: string };

export function ContactListItem({ contact, parentId }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const openUrl = useOpenUrl();
  const company = useOtherRecord('company', contact.companyId, parentId);
  const { fullName, phone, email } = contact;

  return (
    <ListItem
      title={fullName}
      subtitle={company?.name ?? email}
      leading={<Tile initialsOf={fullName} />}
      trailingControl={
        <View style={styles.actions}>
          {phone ? (
            <IconButton
              icon="call-outline"
              label={t('records.callNamed', { name: fullName })}
              onPress={() => openUrl(`tel:${phone}`)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="mail-outline"
              label={t('records.sendEmailNamed', { name: fullName })}
              onPress={() => openUrl(`mailto:${email}`)}
            />
          ) : null}
        </View>
      }
      onPress={() => openRecord({ type: 'contact', id: contact.id })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // The negative margin aligns the icons, rather than their touch targets, with the content.
  actions: { flexDirection: 'row', marginHorizontal: -theme.spacing.sm },
}));

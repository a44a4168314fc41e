import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LinkPicker } from './LinkPicker';
import type { InboxItem } from '../../api/types';
import { useInboxActions } from '../../hooks/useInboxActions';
import { useInboxLink } from '../../hooks/useInboxLink';
import { Chip } from '../Chip';

type Props = { item: InboxItem };

/** The item's link, which a tap changes, and Accept while it is only a suggestion. */
export function LinkChips({ item }: Props) {
  const { t } = useTranslation();
  const { confirmLink } = useInboxActions(item);
  const link = useInboxLink(item);
  const [isPickerOpen, setIsPickerOpen] = useRecyclingState(false, [item.id]);

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <Chip
          icon={link ? 'link-outline' : 'add'}
          label={link?.name ?? t('inbox.link.choose')}
          accessibilityLabel={link && t('inbox.link.change', { name: link.name })}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {link && !item.isLinkConfirmed && (
        <Chip
          icon="checkmark"
          label={t('inbox.link.accept')}
          accessibilityLabel={t('inbox.link.acceptNamed', { name: link.name })}
          onPress={() => confirmLink(link)}
        />
      )}
      {isPickerOpen && <LinkPicker item={item} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexShrink: 1, gap: theme.spacing.sm },
  link: { flexShrink: 1 },
}));

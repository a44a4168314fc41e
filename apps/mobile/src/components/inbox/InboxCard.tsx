import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LinkChips } from './LinkChips';
import { ReceivedTime } from './ReceivedTime';
import { SenderTile } from './SenderTile';
import type { InboxItem } from '../../api/types';
import { useAlertAction } from '../../hooks/useAlertAction';
import { useInboxActions } from '../../hooks/useInboxActions';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { formatSubject } from '../../i18n/mailTexts';
import { getSenderName } from '../../lib/inboxItems';
import { AppText } from '../AppText';
import { CardRow } from '../CardRow';
import { IconButton } from '../IconButton';
import { MenuSheet, type MenuAction } from '../MenuSheet';
import { SwipeableRow } from '../SwipeableRow';
import { Touchable } from '../Touchable';

type Props = { item: InboxItem };

export function InboxCard({ item }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const { setRead, archiveAction } = useInboxActions(item);
  const alertAction = useAlertAction(item);
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [item.id]);
  const subject = formatSubject(t, item);
  const readAction: MenuAction = {
    label: t(item.read ? 'inbox.markUnread' : 'inbox.markRead'),
    icon: item.read ? 'mail-unread-outline' : 'mail-open-outline',
    onPress: () => setRead(!item.read),
  };

  function openItem(): void {
    if (!alertAction) return openRecord({ type: 'inbox_item', id: item.id });
    setRead(true);
    alertAction.onPress();
  }

  return (
    <CardRow isFirst isLast>
      <SwipeableRow
        label={archiveAction.label}
        icon={archiveAction.icon}
        onSwipe={archiveAction.onPress}
      >
        <View style={styles.card}>
          <Touchable onPress={openItem} style={styles.summary}>
            <SenderTile item={item} />
            <View style={styles.text}>
              <View style={styles.line}>
                <AppText variant={item.read ? 'body' : 'strong'} numberOfLines={1}>
                  {getSenderName(item)}
                </AppText>
                <ReceivedTime item={item} />
              </View>
              <AppText variant={item.read ? 'detail' : 'label'} numberOfLines={2}>
                {subject}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={2}>
                {item.snippet}
              </AppText>
            </View>
          </Touchable>
          <View style={[styles.line, styles.controls]}>
            <LinkChips item={item} />
            <IconButton
              icon="ellipsis-horizontal"
              color="textSecondary"
              label={t('inbox.actionsFor', { subject })}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        </View>
      </SwipeableRow>
      {isMenuOpen && (
        <MenuSheet
          title={subject}
          actions={[archiveAction, readAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { backgroundColor: theme.colors.card },
  summary: {
    flexDirection: 'row',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
  },
  text: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: theme.spacing.xs },
  controls: {
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.xs,
    paddingBottom: theme.spacing.xs,
  },
}));

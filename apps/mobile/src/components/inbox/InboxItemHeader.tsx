import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SenderTile } from './SenderTile';
import type { InboxItem } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { formatSubject } from '../../i18n/mailTexts';
import { getSenderName } from '../../lib/inboxItems';
import { AppText } from '../AppText';

type Props = { item: InboxItem };

export function InboxItemHeader({ item }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      <AppText variant="title" role="heading" selectable>
        {formatSubject(t, item)}
      </AppText>
      <View style={styles.sender}>
        <SenderTile item={item} />
        <View style={styles.text}>
          <AppText variant="strong">{getSenderName(item)}</AppText>
          <AppText variant="detail" color="textSecondary" selectable>
            {joinDetails(item.senderAddress, formatDateTime(item.receivedAt))}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  sender: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
}));

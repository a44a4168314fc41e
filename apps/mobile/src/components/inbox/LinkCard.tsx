import { useTranslation } from 'react-i18next';

import { LinkChips } from './LinkChips';
import type { InboxItem } from '../../api/types';
import { useInboxLink } from '../../hooks/useInboxLink';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { getAlertSource, getLinkReason } from '../../lib/inboxItems';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

type Props = { item: InboxItem };

/** The item's link and the reason for it. */
export function LinkCard({ item }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const link = useInboxLink(item);
  // The screen's main button already opens the source of an alert.
  const isAlertSource = link?.id === getAlertSource(item)?.id;

  return (
    <Card>
      <AppText variant="detail" color="textSecondary">
        {t(link ? `inbox.link.reasons.${getLinkReason(item)}` : 'inbox.link.unlinkedHint')}
      </AppText>
      <LinkChips item={item} />
      {link && !isAlertSource && (
        <Button
          variant="secondary"
          label={t(`records.open.${link.type}`)}
          onPress={() => openRecord(link)}
        />
      )}
    </Card>
  );
}

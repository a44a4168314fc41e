import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { InboxItem } from '../../api/types';
import { useInboxActions } from '../../hooks/useInboxActions';
import { IconButton } from '../IconButton';

type Props = { item: InboxItem };

/** The title bar buttons of an open item. Each one also closes the item. */
export function TriageButtons({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setRead, archiveAction } = useInboxActions(item);

  function runAndClose(action: () => void): void {
    action();
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="mail-unread-outline"
        color="onPrimary"
        label={t('inbox.markUnread')}
        onPress={() => runAndClose(() => setRead(false))}
      />
      <IconButton
        {...archiveAction}
        color="onPrimary"
        onPress={() => runAndClose(archiveAction.onPress)}
      />
    </>
  );
}

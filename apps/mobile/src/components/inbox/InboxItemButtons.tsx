import { useTranslation } from 'react-i18next';

import type { InboxItem } from '../../api/types';
import { useAlertAction } from '../../hooks/useAlertAction';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraftEmail } from '../../hooks/useDraftEmail';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { buildTaskValues } from '../../lib/inboxItems';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

type Props = { item: InboxItem };

export function InboxItemButtons({ item }: Props) {
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const draftEmail = useDraftEmail();
  const reply = useAsyncAction(() => draftEmail({ replyToItemId: item.id }));
  const alertAction = useAlertAction(item);

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="checkbox-outline"
        label={t('inbox.createTask')}
        isStretched
        onPress={() => openForm('task', { initialValues: buildTaskValues(item) })}
      />
      {item.kind === 'email' && (
        <Button
          icon="arrow-undo"
          label={t('inbox.reply')}
          isStretched
          isLoading={reply.isRunning}
          onPress={reply.runAction}
        />
      )}
      {alertAction && <Button {...alertAction} isStretched />}
    </ButtonRow>
  );
}

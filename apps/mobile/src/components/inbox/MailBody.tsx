import { useTranslation } from 'react-i18next';

import type { InboxItem } from '../../api/types';
import { useIsOnline } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMailBody } from '../../hooks/useMailBody';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';

type Props = { item: InboxItem };

/** The e-mail's whole text, or its snippet until that is on the phone. */
export function MailBody({ item }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { body, hasFailed, loadBody } = useMailBody(item.id);
  const retry = useAsyncAction(loadBody);

  if (body === '') return <AppText color="textSecondary">{t('inbox.noBody')}</AppText>;
  if (body) return <AppText selectable>{body}</AppText>;
  return (
    <>
      <AppText selectable>{item.snippet}</AppText>
      {isOnline && !hasFailed ? (
        <Spinner />
      ) : (
        <>
          <Notice tone="warning" message={t(isOnline ? 'inbox.bodyFailed' : 'inbox.bodyOffline')} />
          <Button
            variant="secondary"
            label={t('common.retry')}
            isLoading={retry.isRunning}
            onPress={retry.runAction}
          />
        </>
      )}
    </>
  );
}

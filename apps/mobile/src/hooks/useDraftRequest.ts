import { useSession } from './useAccount';
import { useAsyncAction } from './useAsyncAction';
import { useCachedMailbox } from './useMailbox';
import { useToast } from './useToast';
import { ApiError } from '../api/errors';

/** Like useAsyncAction. After a conflict it also loads the state that the card should have shown. */
export function useDraftRequest<Arguments extends unknown[]>(
  sendRequest: (...requestArguments: Arguments) => Promise<void>,
) {
  const session = useSession();
  const { refreshMailbox } = useCachedMailbox();
  const { showError } = useToast();

  return useAsyncAction(sendRequest, (error) => {
    showError(error);
    if (!(error instanceof ApiError) || error.status !== 409) return;
    if (error.code === 'mailbox_not_connected') void refreshMailbox();
    else void session.pullChanges();
  });
}

import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import { useDevice } from './useAppServices';
import { useAsyncAction } from './useAsyncAction';
import { ApiError } from '../api/errors';
import type { Language } from '../api/types';
import { requestProcessing } from '../sync/meetingRequests';

type ProcessingRetry = {
  /** Without language, the meeting keeps its own. */
  retryProcessing: (language?: Language) => Promise<void>;
  isRetrying: boolean;
};

/** Processes a meeting's audio again, and asks first when that would discard corrections. */
export function useRetryProcessing(meetingId: string): ProcessingRetry {
  const { t } = useTranslation();
  const session = useSession();
  const { dialogs } = useDevice();

  const confirmDiscard = () =>
    dialogs.requestConfirmation({
      title: t('meetings.processing.discardTitle'),
      message: t('meetings.processing.discardMessage'),
      confirmLabel: t('meetings.processing.discardConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });

  const { runAction, isRunning } = useAsyncAction(async (language?: Language) => {
    try {
      await requestProcessing(session, meetingId, { language });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'has_corrections')) throw error;
      if (await confirmDiscard()) {
        await requestProcessing(session, meetingId, { language, discardCorrections: true });
      }
    }
  });

  return { retryProcessing: runAction, isRetrying: isRunning };
}

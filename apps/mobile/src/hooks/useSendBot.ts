import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import { useAsyncAction } from './useAsyncAction';
import { useClock } from './useLocale';
import { useToast } from './useToast';
import { NetworkError } from '../api/errors';
import { findBotRefusal, type BotRefusal, type BotTarget } from '../lib/meetings';
import { requestBot } from '../sync/meetingRequests';

type BotSender = {
  sendBot: () => Promise<void>;
  isSending: boolean;
  /** Why the last tap sent no bot, until target is corrected. */
  refusal: BotRefusal | null;
};

/** resolveMeetingId is called only for a valid target, because it may create the meeting. */
export function useSendBot(target: BotTarget, resolveMeetingId: () => string): BotSender {
  const { t } = useTranslation();
  const session = useSession();
  const { showMessage, showError } = useToast();
  const [wasRefused, setWasRefused] = useState(false);
  const refusal = findBotRefusal(target, useClock().now);

  function handleError(error: unknown): void {
    if (error instanceof NetworkError) showMessage(t('common.needsConnection'));
    else showError(error);
  }

  const { runAction, isRunning } = useAsyncAction(async () => {
    setWasRefused(refusal !== null);
    if (!refusal) await requestBot(session, resolveMeetingId());
  }, handleError);

  return { sendBot: runAction, isSending: isRunning, refusal: wasRefused ? refusal : null };
}

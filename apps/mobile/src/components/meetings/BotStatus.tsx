import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../hooks/useLocale';
import type { Timestamp } from '../../lib/dates';
import { stopBot } from '../../sync/meetingRequests';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { meeting: Meeting };

/** Shows where the meeting's bot is, and cancels or removes it. */
export function BotStatus({ meeting }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { dialogs } = useDevice();
  const [isLeaving, setIsLeaving] = useState(false);
  const stage = getBotStage(meeting, useClock().now);
  const stopLabel = t(stage === 'joined' ? 'meetings.bot.remove' : 'meetings.bot.cancel');

  const confirmRemoval = () =>
    dialogs.requestConfirmation({
      title: t('meetings.bot.removeTitle'),
      message: t('meetings.bot.removeMessage'),
      confirmLabel: stopLabel,
      cancelLabel: t('common.cancel'),
    });

  const { runAction: requestStop, isRunning } = useAsyncAction(async () => {
    if (stage === 'joined' && !(await confirmRemoval())) return;
    await stopBot(session, meeting.id);
    setIsLeaving(true);
  });

  return (
    <>
      <Notice
        tone={stage === 'inLobby' ? 'warning' : 'info'}
        message={t(`meetings.bot.${stage}`)}
      />
      <Button
        variant="text"
        label={isLeaving ? t('meetings.bot.leaving') : stopLabel}
        isLoading={isRunning || isLeaving}
        onPress={requestStop}
      />
    </>
  );
}

function getBotStage({ status, isBotInLobby, startsAt }: Meeting, now: Timestamp) {
  if (status === 'bot_joined') return 'joined';
  if (isBotInLobby) return 'inLobby';
  return startsAt > now ? 'scheduled' : 'joining';
}

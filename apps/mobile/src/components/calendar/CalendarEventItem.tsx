import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../../api/types';
import { useConvertEvent } from '../../hooks/useConvertEvent';
import { useFormatters } from '../../hooks/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSendBot } from '../../hooks/useSendBot';
import { useStartRecording } from '../../hooks/useStartRecording';
import { useToast } from '../../hooks/useToast';
import { joinDetails } from '../../i18n/formatters';
import type { CalendarEvent } from '../../lib/calendarEvents';
import { Badge } from '../Badge';
import { RecordPicker } from '../forms/RecordPicker';
import { ListItem } from '../ListItem';
import { MenuSheet, type MenuAction } from '../MenuSheet';
import { Tile } from '../Tile';

type Props = { event: CalendarEvent };

/** A row that opens the event's actions. Each of them but Join turns it into a meeting. */
export function CalendarEventItem({ event }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { showMessage } = useToast();
  const openUrl = useOpenUrl();
  const convertEvent = useConvertEvent();
  const startRecording = useStartRecording();
  const { sendBot } = useSendBot(event, () => convertEvent(event));
  // A list can recycle this row for another event while its sheet is open.
  const [sheet, setSheet] = useState<{ name: 'menu' | 'picker'; eventId: string }>();
  const { id: eventId, title, startsAt, callUrl, location } = event;
  const sheetName = sheet?.eventId === eventId ? sheet.name : undefined;
  const closeSheet = () => setSheet(undefined);

  const callActions: MenuAction[] = callUrl
    ? [
        { label: t('meetings.join'), icon: 'videocam-outline', onPress: () => openUrl(callUrl) },
        { label: t('meetings.bot.send'), icon: 'paper-plane-outline', onPress: sendBot },
      ]
    : [];
  const actions: MenuAction[] = [
    ...callActions,
    {
      label: t('meetings.recordNow'),
      icon: 'mic-outline',
      onPress: () => startRecording(convertEvent(event)),
    },
    {
      label: t('calendar.link'),
      icon: 'link',
      onPress: () => setSheet({ name: 'picker', eventId }),
    },
  ];

  function linkEvent({ type, id }: RecordReference<'project' | 'deal'>): void {
    convertEvent(event, type === 'project' ? { projectId: id } : { dealId: id });
    showMessage(t('calendar.linked'));
  }

  return (
    <>
      <ListItem
        title={title}
        subtitle={joinDetails(formatDateTime(startsAt), location)}
        leading={<Tile icon={callUrl ? 'videocam-outline' : 'calendar-outline'} />}
        trailing={<Badge label={t('calendar.title')} color="textSecondary" />}
        onPress={() => setSheet({ name: 'menu', eventId })}
      />
      {sheetName === 'menu' && <MenuSheet title={title} actions={actions} onClose={closeSheet} />}
      {sheetName === 'picker' && (
        <RecordPicker
          title={t('calendar.link')}
          types={['project', 'deal']}
          onSelect={linkEvent}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { CalendarNotice } from './CalendarNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCalendar } from '../../hooks/useCalendarEvents';
import { Button } from '../Button';

/** Switches the phone's calendars on, and renders nothing once they are being read. */
export function ConnectCalendarButton() {
  const { t } = useTranslation();
  const { status, setEnabled } = useCalendar();
  const { runAction, isRunning } = useAsyncAction(() => setEnabled(true));
  if (status !== 'off') return <CalendarNotice />;

  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={t('calendar.connect')}
      isLoading={isRunning}
      onPress={runAction}
    />
  );
}

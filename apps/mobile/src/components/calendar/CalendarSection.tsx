import { useTranslation } from 'react-i18next';

import { CalendarNotice } from './CalendarNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCalendar } from '../../hooks/useCalendarEvents';
import { CardList } from '../CardList';
import { Section } from '../Section';
import { SwitchItem } from '../SwitchItem';

export function CalendarSection() {
  const { t } = useTranslation();
  const { status, setEnabled } = useCalendar();
  const { runAction } = useAsyncAction(setEnabled);

  return (
    <Section title={t('calendar.title')}>
      <CardList>
        <SwitchItem
          title={t('calendar.showEvents')}
          subtitle={t('calendar.readOnly')}
          icon="calendar-outline"
          isOn={status !== 'off'}
          onChange={runAction}
        />
      </CardList>
      <CalendarNotice />
    </Section>
  );
}

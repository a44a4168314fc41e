import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '../components/FirstSyncGate';
import { TabScreen } from '../components/TabScreen';
import { TodayList } from '../components/today/TodayList';
import { useSyncState } from '../hooks/useAccount';
import { useClock, useFormatters } from '../hooks/useLocale';
import { getDayPeriod } from '../lib/today';

export function TodayScreen() {
  const { t } = useTranslation();
  const clock = useClock();
  const { formatLongDate } = useFormatters();
  const displayName = useSyncState((state) => state.user.displayName);
  const [firstName] = displayName.split(' ');

  return (
    <TabScreen
      title={t(`today.greeting.${getDayPeriod(clock)}`, { name: firstName })}
      subtitle={formatLongDate(clock.today)}
    >
      <FirstSyncGate>
        <TodayList />
      </FirstSyncGate>
    </TabScreen>
  );
}

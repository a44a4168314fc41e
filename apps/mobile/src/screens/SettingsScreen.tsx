import { useTranslation } from 'react-i18next';

import { CalendarSection } from '../components/calendar/CalendarSection';
import { CardList } from '../components/CardList';
import { ScrollContent } from '../components/ScrollContent';
import { AccountSection } from '../components/settings/AccountSection';
import { DataSection } from '../components/settings/DataSection';
import { LanguageItem } from '../components/settings/LanguageItem';
import { ProfileItem } from '../components/settings/ProfileItem';
import { StackScreen } from '../components/StackScreen';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('common.settings')}>
      <ScrollContent>
        <CardList>
          <ProfileItem />
          <LanguageItem />
        </CardList>
        <CalendarSection />
        <DataSection />
        <AccountSection />
      </ScrollContent>
    </StackScreen>
  );
}

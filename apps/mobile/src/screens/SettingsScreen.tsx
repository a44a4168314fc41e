import { useTranslation } from 'react-i18next';

import { CalendarSection } from '../components/calendar/CalendarSection';
import { CardList } from '../components/CardList';
import { MailboxSection } from '../components/mailbox/MailboxSection';
import { RemindersSection } from '../components/reminders/RemindersSection';
import { ScrollContent } from '../components/ScrollContent';
import { AccountSection } from '../components/settings/AccountSection';
import { DataSection } from '../components/settings/DataSection';
import { LanguageItem } from '../components/settings/LanguageItem';
import { ProfileItem } from '../components/settings/ProfileItem';
import { ShortcutsSection } from '../components/shortcuts/ShortcutsSection';
import { StackScreen } from '../components/StackScreen';
import { WidgetSection } from '../components/widgets/WidgetSection';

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
        <MailboxSection />
        <RemindersSection />
        <WidgetSection />
        <ShortcutsSection />
        <DataSection />
        <AccountSection />
      </ScrollContent>
    </StackScreen>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';
import { AccountDeletionScreen } from '../screens/AccountDeletionScreen';
import { CompanyFormScreen } from '../screens/CompanyFormScreen';
import { ContactFormScreen } from '../screens/ContactFormScreen';
import { ContactImportScreen } from '../screens/ContactImportScreen';
import { DealFormScreen } from '../screens/DealFormScreen';
import { DraftFormScreen } from '../screens/DraftFormScreen';
import { HubScreen } from '../screens/HubScreen';
import { InboxItemScreen } from '../screens/InboxItemScreen';
import { MailboxScreen } from '../screens/MailboxScreen';
import { MeetingFormScreen } from '../screens/MeetingFormScreen';
import { MeetingScreen } from '../screens/MeetingScreen';
import { PasswordFormScreen } from '../screens/PasswordFormScreen';
import { ProfileFormScreen } from '../screens/ProfileFormScreen';
import { ProjectFormScreen } from '../screens/ProjectFormScreen';
import { RecordDetailScreen } from '../screens/RecordDetailScreen';
import { RecorderScreen } from '../screens/RecorderScreen';
import { RejectedEditsScreen } from '../screens/RejectedEditsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TaskFormScreen } from '../screens/TaskFormScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Meeting" component={MeetingScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="Hub" component={HubScreen} />
      <Stack.Screen name="InboxItem" component={InboxItemScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="RejectedEdits" component={RejectedEditsScreen} />
      <Stack.Group
        screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
      >
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="Mailbox" component={MailboxScreen} />
        <Stack.Screen name="ContactImport" component={ContactImportScreen} />
        <Stack.Screen name="DraftForm" component={DraftFormScreen} />
        <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
        <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
        <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="DealForm" component={DealFormScreen} />
        <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
        <Stack.Screen name="ContactForm" component={ContactFormScreen} />
        <Stack.Screen name="MeetingForm" component={MeetingFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

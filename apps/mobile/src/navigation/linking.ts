import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from './types';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['minuta://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Registration: 'sign-up',
      PasswordReset: 'reset-password',
      Tabs: {
        screens: {
          Today: 'today',
          Meetings: 'meetings',
          Assistant: 'assistant',
          Work: 'work',
          Inbox: 'inbox',
        },
      },
      Meeting: 'meetings/:id',
      RecordDetail: 'records/:type(project|task|deal|company|contact)/:id',
      Hub: 'hub/:type(project|company)/:id',
      InboxItem: 'inbox/:id',
      Search: 'search',
      Settings: 'settings',
      RejectedEdits: 'rejected-edits',
      Mailbox: 'settings/mailbox',
      ContactImport: 'import-contacts',
      Recorder: 'recorder',
      DraftForm: 'drafts/:id',
      ProfileForm: 'settings/profile',
      PasswordForm: 'settings/password',
      AccountDeletion: 'settings/delete-account',
      ProjectForm: 'forms/project',
      TaskForm: 'forms/task',
      DealForm: 'forms/deal',
      CompanyForm: 'forms/company',
      ContactForm: 'forms/contact',
      MeetingForm: 'forms/meeting',
    },
  },
};

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CreateFieldsByType, LinkableType, RecordReference } from '../api/types';

export type WorkType = Exclude<LinkableType, 'meeting'>;

export type RecordFormParams<Type extends LinkableType> = {
  /** The record to edit. Without it the form creates one. */
  id?: string;
  initialValues?: Partial<CreateFieldsByType[Type]>;
  /** The record to link the new one to. */
  linkTo?: RecordReference;
  /** The sequence of the rejected mutation to correct. */
  rejectedSequence?: number;
};

export type TabRoutes = {
  Today: undefined;
  Meetings: undefined;
  Assistant: { text?: string } | undefined;
  Work: { type?: WorkType } | undefined;
  Inbox: undefined;
};

export type SignedOutRoutes = {
  SignIn: undefined;
  Registration: undefined;
  PasswordReset: { email?: string } | undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Meeting: { id: string; startMs?: number };
  RecordDetail: RecordReference<WorkType>;
  Hub: RecordReference<'project' | 'company'>;
  InboxItem: { id: string };
  Search: undefined;
  Settings: undefined;
  RejectedEdits: undefined;
  Mailbox: undefined;
  ContactImport: undefined;
  Recorder: undefined;
  DraftForm: { id: string };
  ProfileForm: undefined;
  PasswordForm: undefined;
  AccountDeletion: undefined;
  ProjectForm: RecordFormParams<'project'> | undefined;
  TaskForm: RecordFormParams<'task'> | undefined;
  DealForm: RecordFormParams<'deal'> | undefined;
  CompanyForm: RecordFormParams<'company'> | undefined;
  ContactForm: RecordFormParams<'contact'> | undefined;
  MeetingForm: RecordFormParams<'meeting'> | undefined;
};

export type RootRoutes = SignedOutRoutes & SignedInRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedOutRoutes, SignedInRoutes {}
  }
}

import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  StackActions,
  type LinkingOptions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import { parseLinkParams } from './linkParams';
import type { RootRoutes, SignedOutRoutes } from './types';
import { URL_PREFIX } from '../lib/deepLinks';

export type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

type LinkConfig = NonNullable<LinkingOptions<RootRoutes>['config']>;

const SIGNED_OUT_PATHS: Record<keyof SignedOutRoutes, string> = {
  SignIn: 'sign-in',
  Registration: 'sign-up',
  PasswordReset: 'reset-password',
};

// Required makes a screen without a path a type error.
const screens: Required<LinkConfig['screens']> = {
  ...SIGNED_OUT_PATHS,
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
};

const config: LinkConfig = { initialRouteName: 'Tabs', screens };

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [URL_PREFIX],
  config,
  getStateFromPath: parsePath,
  // useDeepLinks receives the links instead, because it can keep one until the user has signed in.
  getInitialURL: () => null,
  subscribe: () => undefined,
};

/** Returns undefined for a url that leads to no screen, such as the hosted login's redirect. */
export function parseLink(url: string): LinkState | undefined {
  return url.startsWith(URL_PREFIX) ? parsePath(url.slice(URL_PREFIX.length)) : undefined;
}

export function isSignedOutLink(link: LinkState): boolean {
  return link.routes.some((route) => route.name in SIGNED_OUT_PATHS);
}

export function buildLinkAction(
  link: LinkState,
  currentRoute: Route<string> | undefined,
): NavigationAction | undefined {
  const route = link.routes.at(-1)!;
  // Navigating would replace the open screen's params, and a form would save to another record.
  if (
    route.name === currentRoute?.name &&
    !shallow(route.params ?? {}, currentRoute.params ?? {})
  ) {
    return StackActions.push(route.name, route.params);
  }
  return getActionFromState(link, config);
}

function parsePath(path: string): LinkState | undefined {
  try {
    const link = getStateFromPath(path, config);
    const route = link && findFocusedRoute(link);
    if (route) Object.assign(route, { params: parseLinkParams(route.name, route.params) });
    return link;
  } catch (error) {
    // The path has an invalid percent-encoding.
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import type { LinkableType, RecordReference } from '../api/types';
import type { OpenableType } from '../lib/records';
import type { RecordFormParams, SignedInRoutes } from '../navigation/types';

const RECORD_ROUTES: Record<OpenableType, keyof SignedInRoutes> = {
  project: 'Hub',
  company: 'Hub',
  task: 'RecordDetail',
  deal: 'RecordDetail',
  contact: 'RecordDetail',
  meeting: 'Meeting',
  inbox_item: 'InboxItem',
};

const FORM_ROUTES: Record<LinkableType, keyof SignedInRoutes> = {
  project: 'ProjectForm',
  task: 'TaskForm',
  deal: 'DealForm',
  company: 'CompanyForm',
  contact: 'ContactForm',
  meeting: 'MeetingForm',
};

type RecordNavigation = {
  openRecord: (reference: RecordReference<OpenableType>) => void;
  openForm: <Type extends LinkableType>(type: Type, params?: RecordFormParams<Type>) => void;
};

export function useRecordNavigation(): RecordNavigation {
  const navigation = useNavigation();

  return {
    // push keeps the current record in the history when the next one has the same screen.
    openRecord: ({ type, id }) =>
      navigation.dispatch(StackActions.push(RECORD_ROUTES[type], { type, id })),
    openForm: (type, params) =>
      navigation.dispatch(CommonActions.navigate(FORM_ROUTES[type], params)),
  };
}

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import { useDevice } from './useAppServices';
import { useToast } from './useToast';
import type { RecordReference } from '../api/types';
import { getRecordTitle } from '../lib/records';

/** Returns a function that asks for confirmation, deletes a record and closes its screens. */
export function useDeleteRecord(): (reference: RecordReference) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { dialogs } = useDevice();
  const { showMessage } = useToast();

  // goBack would return from a deleted project's Record Detail to its Hub.
  function closeRecordScreens(recordId: string): void {
    const state = navigation.getState();
    if (!state) return;
    const routes = state.routes.filter(
      ({ params }) => !(params && 'id' in params && params.id === recordId),
    );
    if (routes.length === state.routes.length) return;
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  return async ({ type, id }) => {
    const name = getRecordTitle(session.store.getState().records[type].get(id) ?? {});
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('records.deletion.title', { name }),
      message: t(`records.deletion.message.${type}`),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    closeRecordScreens(id);
    session.deleteRecord(type, id);
    showMessage(t('records.deletion.done', { name }));
  };
}

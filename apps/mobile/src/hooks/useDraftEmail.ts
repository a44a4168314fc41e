import { useNavigation } from '@react-navigation/native';

import { useSession } from './useAccount';
import type { Schemas } from '../api/types';
import { createEmailDraft } from '../sync/draftRequests';

type EmailFields = Omit<Schemas['EmailDraftCreate'], 'id'>;

/** Returns a function that makes an e-mail card and opens the Assistant. */
export function useDraftEmail(): (fields: EmailFields) => Promise<void> {
  const navigation = useNavigation();
  const session = useSession();

  return async (fields) => {
    await createEmailDraft(session, fields);
    navigation.navigate('Tabs', { screen: 'Assistant' }, { pop: true });
  };
}

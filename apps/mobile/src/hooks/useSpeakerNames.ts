import { useTranslation } from 'react-i18next';

import { useRecordMap } from './useRecords';
import type { Speaker } from '../api/types';

/** Returns a function that gives "Me", a contact's name, or a label such as "Speaker 2". */
export function useSpeakerNames(): (speaker: Speaker) => string {
  const { t } = useTranslation();
  const contacts = useRecordMap('contact');

  return ({ isOwner, contactId, number }) => {
    if (isOwner) return t('common.me');
    const contact = contactId ? contacts.get(contactId) : undefined;
    return contact?.fullName ?? t('review.speakers.numbered', { number });
  };
}

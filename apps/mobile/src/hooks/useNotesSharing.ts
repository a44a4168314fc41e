import { useSession } from './useAccount';
import { useAppServices } from './useAppServices';
import { useAsyncAction } from './useAsyncAction';
import { useDraftEmail } from './useDraftEmail';
import type { Language, Meeting } from '../api/types';
import { createFormatters } from '../i18n/formatters';
import { formatMeetingNotes } from '../i18n/meetingNotes';
import { getCalendarDate } from '../lib/dates';
import { selectLinkedIds } from '../lib/links';

export type NotesSharing = {
  shareNotes: () => Promise<void>;
  draftFollowUp: () => Promise<void>;
  isDrafting: boolean;
};

/** Shares the summary and steps in spokenLanguage. The user's own notes are never included. */
export function useNotesSharing(meeting: Meeting, spokenLanguage: Language | null): NotesSharing {
  const { device, i18n, localeStore } = useAppServices();
  const { store } = useSession();
  const draftEmail = useDraftEmail();
  const { id, title, startsAt } = meeting;

  function localizeNotes() {
    const locale = localeStore.getState();
    const language = spokenLanguage ?? locale.language;
    const t = i18n.getFixedT(language);
    const formatters = createFormatters(t, { ...locale, language });
    return {
      t,
      date: formatters.formatDate(getCalendarDate(startsAt, locale.clock.timeZone)),
      notes: formatMeetingNotes(t, formatters, store.getState().records, id),
    };
  }

  const { runAction: shareNotes } = useAsyncAction(() => {
    const { date, notes } = localizeNotes();
    return device.sharing.shareText({ title, text: `${title}\n${date}\n\n${notes}` });
  });

  const { runAction: draftFollowUp, isRunning: isDrafting } = useAsyncAction(() => {
    const { t, notes } = localizeNotes();
    const { records, user } = store.getState();
    const linkedIds = Array.from(selectLinkedIds(records, [id]));
    const closing = t('review.followUp.closing', { name: user.displayName });
    return draftEmail({
      to: linkedIds.flatMap((linkedId) => records.contact.get(linkedId)?.email ?? []),
      subject: t('review.followUp.subject', { title }),
      body: [t('review.followUp.opening'), notes, closing].join('\n\n'),
    });
  });

  return { shareNotes, draftFollowUp, isDrafting };
}

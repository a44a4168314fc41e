import { useTranslation } from 'react-i18next';

import type { Speaker, UpdateFieldsByType } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useRecordMap } from '../../hooks/useRecords';
import { useSpeakerNames } from '../../hooks/useSpeakerNames';
import { sortItems } from '../../lib/collections';
import { selectMeetingChildren } from '../../lib/meetings';
import { isSpeakerNamed } from '../../lib/transcripts';
import { MenuSheet, type MenuAction } from '../MenuSheet';

type Props = { speaker: Speaker; onChooseContact: () => void; onClose: () => void };

/** Names speaker, merges it into another, or separates those that were merged into it. */
export function SpeakerSheet({ speaker, onChooseContact, onClose }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const getSpeakerName = useSpeakerNames();
  const speakers = selectMeetingChildren(useRecordMap('speaker'), speaker.meetingId);
  const updateSpeaker = (fields: UpdateFieldsByType['speaker']) =>
    updateRecord('speaker', speaker.id, fields);

  function mergeInto(target: Speaker): void {
    updateSpeaker({ mergedIntoId: target.id });
    // The server also passes the name on, but that would not show while offline.
    if (isSpeakerNamed(speaker) && !isSpeakerNamed(target)) {
      updateRecord('speaker', target.id, {
        isOwner: speaker.isOwner,
        contactId: speaker.contactId,
      });
    }
  }

  const actions: MenuAction[] = [
    {
      label: t('review.speakers.isMe'),
      icon: 'person-outline',
      onPress: () => updateSpeaker({ isOwner: true, contactId: null }),
    },
    { label: t('review.speakers.chooseContact'), icon: 'people-outline', onPress: onChooseContact },
  ];
  if (isSpeakerNamed(speaker)) {
    actions.push({
      label: t('review.speakers.removeName'),
      icon: 'person-remove-outline',
      onPress: () => updateSpeaker({ isOwner: false, contactId: null }),
    });
  }
  for (const other of sortItems(speakers, ({ number }) => number)) {
    if (other.mergedIntoId === speaker.id) {
      actions.push({
        label: t('review.speakers.separate', { number: other.number }),
        icon: 'git-branch-outline',
        onPress: () => updateRecord('speaker', other.id, { mergedIntoId: null }),
      });
    } else if (other.mergedIntoId === null && other.id !== speaker.id) {
      actions.push({
        label: t('review.speakers.merge', { name: getSpeakerName(other) }),
        icon: 'git-merge-outline',
        onPress: () => mergeInto(other),
      });
    }
  }

  return <MenuSheet title={getSpeakerName(speaker)} actions={actions} onClose={onClose} />;
}

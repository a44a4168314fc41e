import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language, Meeting } from '../../api/types';
import type { NotesSharing } from '../../hooks/useNotesSharing';
import { useRetryProcessing } from '../../hooks/useRetryProcessing';
import { IconButton } from '../IconButton';
import { LanguageSheet } from '../meetings/LanguageSheet';
import { MeetingMenu } from '../meetings/MeetingMenu';
import type { MenuAction } from '../MenuSheet';

type Props = { meeting: Meeting; language: Language | null; sharing: NotesSharing };

/** The buttons in the title bar of a review. */
export function ReviewActions({ meeting, language, sharing }: Props) {
  const { t } = useTranslation();
  const { retryProcessing } = useRetryProcessing(meeting.id);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const menuActions: MenuAction[] = [
    { label: t('review.followUp.draft'), icon: 'mail-outline', onPress: sharing.draftFollowUp },
    {
      label: t('meetings.processing.otherLanguage'),
      icon: 'language',
      onPress: () => setIsLanguageSheetOpen(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="share-outline"
        color="onPrimary"
        label={t('review.share')}
        onPress={sharing.shareNotes}
      />
      <MeetingMenu meeting={meeting} extraActions={menuActions} />
      {isLanguageSheetOpen && (
        <LanguageSheet
          language={language}
          onSelect={retryProcessing}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </>
  );
}

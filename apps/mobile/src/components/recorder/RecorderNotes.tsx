import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useRecording } from '../../hooks/useRecording';
import { MAX_NOTES_LENGTH } from '../../lib/fieldSchemas';
import { InputBox } from '../InputBox';

type Props = { meeting: Meeting };

export function RecorderNotes({ meeting }: Props) {
  const { t } = useTranslation();
  const { saveNotes, commitNotes } = useRecording();
  const [typedNotes, setTypedNotes] = useState<string | null>(null);

  // Closing the screen with the keyboard open raises no blur event.
  useEffect(() => commitNotes, [commitNotes]);

  return (
    <InputBox
      multiline
      aria-label={t('records.fields.notes')}
      placeholder={t('recorder.notesPlaceholder')}
      maxLength={MAX_NOTES_LENGTH}
      value={typedNotes ?? meeting.notes}
      onChangeText={(notes) => {
        saveNotes(meeting.id, notes);
        setTypedNotes(notes);
      }}
      onBlur={() => {
        commitNotes();
        setTypedNotes(null);
      }}
    />
  );
}

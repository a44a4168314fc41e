import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useRecording } from '../../hooks/useRecording';
import { useToast } from '../../hooks/useToast';
import { MAX_NOTES_LENGTH } from '../../lib/fieldSchemas';
import { InputBox } from '../InputBox';

type Props = { meeting: Meeting };

export function RecorderNotes({ meeting }: Props) {
  const { t } = useTranslation();
  const { saveNotes, commitNotes } = useRecording();
  const { runWithErrorToast } = useToast();
  const [typedNotes, setTypedNotes] = useState<string | null>(null);

  // Closing the screen with the keyboard open raises no blur event.
  useEffect(() => () => runWithErrorToast(commitNotes), [commitNotes, runWithErrorToast]);

  function changeNotes(notes: string): void {
    setTypedNotes(notes);
    saveNotes(meeting.id, notes);
  }

  /** typedNotes stays on the screen when it cannot be stored. */
  function finishTyping(): void {
    if (typedNotes !== null) saveNotes(meeting.id, typedNotes);
    commitNotes();
    setTypedNotes(null);
  }

  return (
    <InputBox
      multiline
      aria-label={t('records.fields.notes')}
      placeholder={t('recorder.notesPlaceholder')}
      maxLength={MAX_NOTES_LENGTH}
      value={typedNotes ?? meeting.notes}
      onChangeText={(notes) => runWithErrorToast(() => changeNotes(notes))}
      onBlur={() => runWithErrorToast(finishTyping)}
    />
  );
}

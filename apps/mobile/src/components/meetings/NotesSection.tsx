import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { notesSchema } from '../../lib/fieldSchemas';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { TextSheet } from '../TextSheet';

type Props = { meeting: Meeting };

export function NotesSection({ meeting }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const hasNotes = meeting.notes !== '';

  return (
    <Section
      title={t('meetings.notes.title')}
      action={{
        label: t(hasNotes ? 'common.edit' : 'common.add'),
        accessibilityLabel: t(hasNotes ? 'meetings.notes.edit' : 'meetings.notes.add'),
        onPress: () => setIsEditing(true),
      }}
    >
      <Card>
        <AppText color={hasNotes ? 'text' : 'textSecondary'} selectable={hasNotes}>
          {hasNotes ? meeting.notes : t('meetings.notes.empty')}
        </AppText>
      </Card>
      {isEditing && (
        <TextSheet
          title={meeting.title}
          label={t('records.fields.notes')}
          schema={notesSchema}
          initialText={meeting.notes}
          isMultiline
          onSave={(notes) => updateRecord('meeting', meeting.id, { notes })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NextStep } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import { Chip } from '../Chip';
import { RecordPicker } from '../forms/RecordPicker';

type Props = { step: NextStep };

/** A step without an assignee becomes the user's own task, so it shows "Me". */
export function StepAssigneeChip({ step }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('records.fields.assignee');
  const label = useRecord('contact', step.assigneeContactId)?.fullName ?? t('common.me');

  const saveAssignee = (assigneeContactId: string | null) =>
    updateRecord('next_step', step.id, { assigneeContactId });

  return (
    <>
      <Chip
        icon="person-outline"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RecordPicker
          title={title}
          types={['contact']}
          selectedId={step.assigneeContactId}
          extraOption={{ label: t('common.me'), onSelect: () => saveAssignee(null) }}
          onSelect={({ id }) => saveAssignee(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

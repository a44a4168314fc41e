import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting, RecordReference } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { Chip } from '../Chip';
import { RecordPicker } from '../forms/RecordPicker';

type Props = { meeting: Meeting };

export function ProjectOrDealChip({ meeting }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const project = useRecord('project', meeting.projectId);
  const deal = useRecord('deal', meeting.dealId);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('recorder.link');
  const names = joinDetails(project?.name, deal?.name);

  function linkMeeting({ type, id }: RecordReference<'project' | 'deal'>): void {
    updateRecord('meeting', meeting.id, type === 'project' ? { projectId: id } : { dealId: id });
  }

  function unlinkMeeting(): void {
    updateRecord('meeting', meeting.id, { projectId: null, dealId: null });
  }

  return (
    <>
      <Chip
        icon="link"
        label={names || title}
        accessibilityLabel={names ? `${title}: ${names}` : title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPicker
          title={title}
          types={['project', 'deal']}
          selectedId={project?.id ?? deal?.id}
          extraOption={names ? { label: t('recorder.noLink'), onSelect: unlinkMeeting } : undefined}
          onSelect={linkMeeting}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

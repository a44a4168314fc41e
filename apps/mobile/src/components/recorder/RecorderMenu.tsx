import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAudioDiscardConfirmation } from '../../hooks/useAudioDiscardConfirmation';
import { useRecording } from '../../hooks/useRecording';
import { titleSchema } from '../../lib/fieldSchemas';
import { MenuButton } from '../MenuButton';
import type { MenuAction } from '../MenuSheet';
import { TextSheet } from '../TextSheet';

type Props = { title: string; meeting: Meeting | undefined };

export function RecorderMenu({ title, meeting }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const { discardRecording } = useRecording();
  const confirmDiscard = useAudioDiscardConfirmation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { runAction: requestDiscard } = useAsyncAction(async () => {
    if (await confirmDiscard()) await discardRecording();
  });

  const renameAction: MenuAction = {
    label: t('recorder.rename'),
    icon: 'create-outline',
    onPress: () => setIsRenaming(true),
  };
  const discardAction: MenuAction = {
    label: t('recorder.discard'),
    icon: 'trash-outline',
    onPress: requestDiscard,
    isDestructive: true,
  };

  return (
    <>
      <MenuButton
        title={title}
        actions={meeting ? [renameAction, discardAction] : [discardAction]}
      />
      {meeting && isRenaming && (
        <TextSheet
          title={t('recorder.rename')}
          label={t('records.fields.title')}
          schema={titleSchema}
          initialText={meeting.title}
          onSave={(text) => updateRecord('meeting', meeting.id, { title: text })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

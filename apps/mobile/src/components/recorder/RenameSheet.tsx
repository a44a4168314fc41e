import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { titleSchema } from '../../lib/fieldSchemas';
import { Button } from '../Button';
import { TextInputField } from '../forms/TextInputField';
import { Sheet } from '../Sheet';

const renameSchema = z.object({ title: titleSchema });

type Props = { meeting: Meeting; onClose: () => void };

export function RenameSheet({ meeting, onClose }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { title: meeting.title },
  });
  const { isDirty } = form.formState;
  const { submitForm } = useFormSubmit(form, (values) => {
    if (isDirty) updateRecord('meeting', meeting.id, values);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={t('recorder.rename')} onClose={requestClose}>
      <TextInputField
        control={form.control}
        name="title"
        label={t('records.fields.title')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}

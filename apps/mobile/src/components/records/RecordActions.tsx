import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useToggleTask } from '../../hooks/useToggleTask';
import type { TypedRecord } from '../../hooks/useTypedRecord';
import type { WorkType } from '../../navigation/types';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { IconName } from '../Icon';

type Props = TypedRecord<WorkType>;

export function RecordActions({ type, record }: Props) {
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const toggleTask = useToggleTask();
  const openUrl = useOpenUrl();

  const renderUrlButton = (label: string, icon: IconName, url: string) => (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      isStretched
      onPress={() => openUrl(url)}
    />
  );

  return (
    <ButtonRow>
      <Button
        label={t('common.edit')}
        icon="create-outline"
        isStretched
        onPress={() => openForm(type, { id: record.id })}
      />
      {type === 'task' && (
        <Button
          label={t(record.status === 'done' ? 'tasks.reopen' : 'tasks.complete')}
          icon={record.status === 'done' ? 'arrow-undo' : 'checkmark'}
          variant="secondary"
          isStretched
          onPress={() => toggleTask(record)}
        />
      )}
      {type === 'contact' &&
        record.phone !== null &&
        renderUrlButton(t('records.call'), 'call-outline', `tel:${record.phone}`)}
      {type === 'contact' &&
        record.email !== null &&
        renderUrlButton(t('records.sendEmail'), 'mail-outline', `mailto:${record.email}`)}
      {type === 'company' &&
        record.domain !== null &&
        renderUrlButton(t('records.openWebsite'), 'open-outline', `https://${record.domain}`)}
    </ButtonRow>
  );
}

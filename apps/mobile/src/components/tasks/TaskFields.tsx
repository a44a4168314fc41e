import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { describeTaskDeadline } from '../../i18n/deadlines';
import { joinDetails } from '../../i18n/formatters';
import { isTaskOverdue } from '../../lib/tasks';
import { CardList } from '../CardList';
import { FieldRow } from '../records/FieldRow';
import { ReferenceRow } from '../records/ReferenceRow';

type Props = { task: Task };

export function TaskFields({ task }: Props) {
  const { t } = useTranslation();
  const clock = useClock();
  const formatters = useFormatters();
  const status = joinDetails(
    t(`records.taskStatus.${task.status}`),
    task.completedAt && formatters.formatDateTime(task.completedAt),
  );

  return (
    <CardList>
      <FieldRow label={t('records.fields.status')} value={status} />
      <FieldRow
        label={t('records.fields.dueDate')}
        value={describeTaskDeadline(t, formatters, task, clock)}
        color={isTaskOverdue(task, clock) ? 'danger' : 'text'}
      />
      <FieldRow
        label={t('records.fields.priority')}
        value={t(`records.priority.${task.priority}`)}
      />
      <ReferenceRow
        type="contact"
        id={task.assigneeContactId}
        label={t('records.fields.assignee')}
        emptyValue={t('common.me')}
      />
      <ReferenceRow type="project" id={task.projectId} />
      <ReferenceRow type="deal" id={task.dealId} />
      <ReferenceRow type="contact" id={task.contactId} />
    </CardList>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { NextStep } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';

type Props = { step: NextStep };

export function ConvertedStepItem({ step }: Props) {
  const { t } = useTranslation();
  const { openRecord } = useRecordNavigation();
  const tasks = useRecords('task');
  // Another client need not have derived the task's id from the step's.
  const task = useMemo(
    () => tasks.find(({ sourceStepId }) => sourceStepId === step.id),
    [tasks, step.id],
  );
  const project = useRecord('project', task?.projectId);
  const deal = useRecord('deal', task?.dealId);
  const assignee = useRecord('contact', task?.assigneeContactId);

  return (
    <ListItem
      leading={
        <Icon name="checkmark-circle" size={22} color={task ? 'success' : 'textSecondary'} />
      }
      title={task?.title ?? step.title}
      subtitle={joinDetails(
        t(task ? 'review.steps.converted' : 'review.steps.taskDeleted'),
        (deal ?? project)?.name,
        assignee?.fullName,
      )}
      hasChevron={task !== undefined}
      onPress={task && (() => openRecord({ type: 'task', id: task.id }))}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { useClock, useFormatters } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useOtherRecord } from '../../hooks/useRecords';
import { useToggleTask } from '../../hooks/useToggleTask';
import { describeTaskDeadline } from '../../i18n/deadlines';
import { joinDetails } from '../../i18n/formatters';
import { isTaskOverdue } from '../../lib/tasks';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';
import { SwipeableRow } from '../SwipeableRow';

type Props = { task: Task; parentId?: string };

export function TaskListItem({ task, parentId }: Props) {
  const { t } = useTranslation();
  const clock = useClock();
  const formatters = useFormatters();
  const { openRecord } = useRecordNavigation();
  const toggleTask = useToggleTask();
  const project = useOtherRecord('project', task.projectId, parentId);
  const deal = useOtherRecord('deal', task.dealId, parentId);
  const assignee = useOtherRecord('contact', task.assigneeContactId, parentId);
  const isDone = task.status === 'done';

  return (
    <SwipeableRow
      label={t(isDone ? 'tasks.reopen' : 'tasks.markDone')}
      icon={isDone ? 'arrow-undo' : 'checkmark'}
      onSwipe={() => toggleTask(task)}
    >
      <ListItem
        title={task.title}
        titleColor={isDone ? 'textSecondary' : 'text'}
        subtitle={joinDetails(
          describeTaskDeadline(t, formatters, task, clock),
          (deal ?? project)?.name,
          assignee?.fullName,
        )}
        subtitleColor={isTaskOverdue(task, clock) ? 'danger' : 'textSecondary'}
        leadingControl={
          <Checkbox
            shape="circle"
            label={task.title}
            isChecked={isDone}
            onToggle={() => toggleTask(task)}
          />
        }
        trailing={
          task.priority === 'high' && (
            <Icon name="flag" size={18} color="warning" label={t('tasks.highPriority')} />
          )
        }
        onPress={() => openRecord({ type: 'task', id: task.id })}
      />
    </SwipeableRow>
  );
}

import { groupItems } from './collections';
import type { Clock } from './dates';
import { createDuePeriodGetter } from './duePeriods';
import { sortTasks } from './recordOrder';
import { isTaskOverdue } from './tasks';
import type { Task } from '../api/types';

const GROUP_NAMES = ['overdue', 'today', 'tomorrow', 'week', 'later', 'none', 'done'] as const;

export type TaskGroup = { name: (typeof GROUP_NAMES)[number]; tasks: Task[] };

/** Groups the open tasks by due date, and the done ones last. Empty groups are left out. */
export function groupTasks(tasks: Iterable<Task>, clock: Clock): TaskGroup[] {
  const getDuePeriod = createDuePeriodGetter(clock);
  const tasksByGroup = groupItems(sortTasks(tasks), (task) => {
    if (task.status === 'done') return 'done';
    return isTaskOverdue(task, clock) ? 'overdue' : getDuePeriod(task);
  });
  return GROUP_NAMES.map((name) => ({ name, tasks: tasksByGroup.get(name) ?? [] })).filter(
    (group) => group.tasks.length > 0,
  );
}

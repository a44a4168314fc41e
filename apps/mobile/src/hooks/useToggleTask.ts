import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import { useToast } from './useToast';
import type { Task } from '../api/types';

/** Returns a function that completes an open task, offering Undo, or reopens a done one. */
export function useToggleTask(): (task: Task) => void {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndo } = useToast();

  return (task) => {
    const reopenTask = () => session.updateRecord('task', task.id, { status: 'open' });
    if (task.status === 'done') {
      reopenTask();
    } else {
      session.updateRecord('task', task.id, { status: 'done' });
      showUndo(t('tasks.completed'), reopenTask);
    }
  };
}

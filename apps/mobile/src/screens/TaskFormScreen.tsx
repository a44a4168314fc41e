import { TaskForm } from '../components/forms/TaskForm';
import { useRecordForm } from '../hooks/useRecordForm';
import type { ScreenProps } from '../navigation/types';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  return <TaskForm {...useRecordForm('task', route.params)} />;
}

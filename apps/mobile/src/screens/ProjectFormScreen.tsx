import { ProjectForm } from '../components/forms/ProjectForm';
import { useRecordForm } from '../hooks/useRecordForm';
import type { ScreenProps } from '../navigation/types';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  return <ProjectForm {...useRecordForm('project', route.params)} />;
}

import { CompanyForm } from '../components/forms/CompanyForm';
import { useRecordForm } from '../hooks/useRecordForm';
import type { ScreenProps } from '../navigation/types';

export function CompanyFormScreen({ route }: ScreenProps<'CompanyForm'>) {
  return <CompanyForm {...useRecordForm('company', route.params)} />;
}

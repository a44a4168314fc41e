import { DealForm } from '../components/forms/DealForm';
import { useRecordForm } from '../hooks/useRecordForm';
import type { ScreenProps } from '../navigation/types';

export function DealFormScreen({ route }: ScreenProps<'DealForm'>) {
  return <DealForm {...useRecordForm('deal', route.params)} />;
}

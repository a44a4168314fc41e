import { ContactForm } from '../components/forms/ContactForm';
import { useRecordForm } from '../hooks/useRecordForm';
import type { ScreenProps } from '../navigation/types';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  return <ContactForm {...useRecordForm('contact', route.params)} />;
}

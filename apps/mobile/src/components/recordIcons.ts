import type { IconName } from './Icon';
import type { OpenableType } from '../lib/records';

export const RECORD_ICONS: Record<OpenableType, IconName> = {
  project: 'folder-outline',
  task: 'checkbox-outline',
  deal: 'cash-outline',
  company: 'business-outline',
  contact: 'person-outline',
  meeting: 'calendar-outline',
  inbox_item: 'mail-outline',
};

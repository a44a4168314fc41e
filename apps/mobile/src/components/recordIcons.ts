import type { IconName } from './Icon';
import type { LinkableType } from '../api/types';

export const RECORD_ICONS: Record<LinkableType | 'inbox_item', IconName> = {
  project: 'folder-outline',
  task: 'checkbox-outline',
  deal: 'cash-outline',
  company: 'business-outline',
  contact: 'person-outline',
  meeting: 'calendar-outline',
  inbox_item: 'mail-outline',
};

import type { ActionType } from '../../lib/drafts';
import type { IconName } from '../Icon';
import { RECORD_ICONS } from '../recordIcons';

export const ACTION_ICONS: Record<ActionType, IconName> = {
  create_task: RECORD_ICONS.task,
  create_meeting: RECORD_ICONS.meeting,
  send_email: RECORD_ICONS.inbox_item,
  update_deal: RECORD_ICONS.deal,
};

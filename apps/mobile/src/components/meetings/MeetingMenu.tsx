import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { MenuButton } from '../MenuButton';
import type { MenuAction } from '../MenuSheet';

type Props = { meeting: Meeting; extraActions?: MenuAction[] };

export function MeetingMenu({ meeting: { id, title }, extraActions = [] }: Props) {
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const deleteRecord = useDeleteRecord();

  const actions: MenuAction[] = [
    ...extraActions,
    { label: t('common.edit'), icon: 'create-outline', onPress: () => openForm('meeting', { id }) },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteRecord({ type: 'meeting', id }),
    },
  ];

  return <MenuButton title={title} actions={actions} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { MenuSheet, type MenuAction } from './MenuSheet';

type Props = { title: string; actions: MenuAction[] };

/** The "…" button of a title bar. */
export function MenuButton({ title, actions }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="onPrimary"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

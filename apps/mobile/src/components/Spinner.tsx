import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';

type Props = { color?: ColorName; size?: 'small' | 'large' };

export function Spinner({ color = 'accent', size = 'small' }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();

  return (
    <ActivityIndicator color={theme.colors[color]} size={size} aria-label={t('common.loading')} />
  );
}

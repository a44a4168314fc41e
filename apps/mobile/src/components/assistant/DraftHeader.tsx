import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ACTION_ICONS } from './actionIcons';
import type { ActionType, DraftStatus } from '../../lib/drafts';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';

const STATUS_COLORS: Record<DraftStatus, ColorName> = {
  draft: 'accent',
  sending: 'accent',
  confirmed: 'success',
  failed: 'danger',
  discarded: 'textSecondary',
  expired: 'textSecondary',
};

type Props = { actionType: ActionType; status: DraftStatus };

export function DraftHeader({ actionType, status }: Props) {
  const { t } = useTranslation();
  const isConfirmed = status === 'confirmed';

  return (
    <View accessible aria-live="polite" style={styles.header}>
      <Icon name={ACTION_ICONS[actionType]} />
      <AppText variant="strong" style={styles.title}>
        {t(`assistant.actions.${actionType}`)}
      </AppText>
      <Badge
        label={t(isConfirmed ? `assistant.outcomes.${actionType}` : `assistant.statuses.${status}`)}
        icon={isConfirmed ? 'checkmark' : undefined}
        color={STATUS_COLORS[status]}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  title: { flex: 1 },
}));

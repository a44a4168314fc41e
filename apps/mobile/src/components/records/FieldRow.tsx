import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '../../theme/colors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = {
  label: string;
  value: string | null | undefined;
  color?: ColorName;
  onPress?: () => void;
};

export function FieldRow({ label, value, color, onPress }: Props) {
  const { t } = useTranslation();
  const text = value ?? t('records.notSet');
  const rowProps = { 'aria-label': `${label}: ${text}`, style: styles.row };
  const content = (
    <>
      <AppText variant="detail" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={value ? 'item' : 'body'}
        color={value ? color : 'textSecondary'}
        selectable={!onPress}
        style={styles.value}
      >
        {text}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} {...rowProps}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  label: { width: theme.sizes.fieldLabel * runtime.fontScale, maxWidth: '50%' },
  value: { flex: 1 },
}));

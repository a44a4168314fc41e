import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type SectionAction = { label: string; accessibilityLabel?: string; onPress: () => void };

type Props = { title: string; action?: SectionAction };

export function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.md,
  },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));

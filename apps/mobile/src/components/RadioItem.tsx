import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; details?: string; isSelected: boolean; onPress: () => void };

export function RadioItem({ label, details, isSelected, onPress }: Props) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.item}>
      <View style={styles.text}>
        <AppText variant="item" color={isSelected ? 'accent' : 'text'} numberOfLines={2}>
          {label}
        </AppText>
        {details ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {details}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: {
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  text: { flex: 1 },
}));

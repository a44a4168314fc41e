import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

type Props<Value> = { options: Option<Value>[]; value: Value; onChange: (value: Value) => void };

export function SegmentedControl<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    // With large text, a narrower segment would break its label inside a word.
    flexWrap: 'wrap',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.chip,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderWidth: 3,
    borderColor: theme.colors.chip,
    borderRadius: theme.radius.control,
  },
  selected: { backgroundColor: theme.colors.background },
}));

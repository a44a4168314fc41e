import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

type Props = {
  children: ReactNode;
  /** Scrolls sideways from edge to edge of the screen, instead of wrapping. */
  isScrollable?: boolean;
  isCentered?: boolean;
  scrollRef?: Ref<ScrollView>;
};

export function ChipRow({ children, isScrollable, isCentered, scrollRef }: Props) {
  if (!isScrollable) {
    return (
      <View style={[styles.row, styles.wrapped, isCentered && styles.centered]}>{children}</View>
    );
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.row, styles.inset]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: theme.spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  inset: { paddingHorizontal: theme.spacing.lg },
}));

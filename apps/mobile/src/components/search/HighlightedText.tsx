import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { splitAtMatches } from '../../lib/highlights';

type Props = { text: string; terms: string[] };

/** Must be inside a Text, whose size it inherits. */
export function HighlightedText({ text, terms }: Props) {
  return splitAtMatches(text, terms).map((part, index) =>
    part.isMatch ? (
      <Text key={index} testID="match" style={styles.match}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create((theme) => ({
  match: {
    fontFamily: theme.fonts.bold,
    color: theme.colors.accent,
    backgroundColor: theme.colors.border,
  },
}));

import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../AppText';

type Props = { text: string };

export function MessageBubble({ text }: Props) {
  return (
    <View style={styles.bubble}>
      <AppText color="onPrimary" selectable>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.card,
    borderBottomRightRadius: theme.spacing.xs,
    backgroundColor: theme.colors.primary,
  },
}));

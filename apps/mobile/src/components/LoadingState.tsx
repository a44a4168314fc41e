import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from './Spinner';

export function LoadingState() {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { padding: theme.spacing.xxl },
}));

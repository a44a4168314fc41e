import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../AppText';
import { Card } from '../Card';

type Props = {
  label: string;
  /** One line each, such as the total of each currency. */
  values: string[];
};

export function Figure({ label, values }: Props) {
  return (
    <Card accessible aria-label={`${label}: ${values.join(', ')}`} style={styles.figure}>
      {values.map((value) => (
        <AppText key={value} variant="heading">
          {value}
        </AppText>
      ))}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  figure: { flexGrow: 1, maxWidth: '100%', gap: 0, padding: theme.spacing.md },
}));

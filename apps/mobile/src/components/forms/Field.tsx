import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { describeFieldError } from '../../i18n/errorMessages';
import { AppText } from '../AppText';

/** The props of an input that is bound to one value of a form. */
export type FieldProps<Values extends FieldValues, Value> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
};

type Props = { label: string; errorCode?: string; hint?: string; children: ReactNode };

/** An input with its label above, and its error or hint below. */
export function Field({ label, errorCode, hint, children }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {errorCode ? (
        <AppText variant="detail" color="danger" role="alert" aria-live="polite">
          {describeFieldError(t, errorCode)}
        </AppText>
      ) : null}
      {hint && !errorCode ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing.xs },
}));

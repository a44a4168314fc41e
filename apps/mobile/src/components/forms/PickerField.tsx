import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from './Field';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { inputStyles } from '../InputBox';
import { Touchable } from '../Touchable';

type Props = {
  label: string;
  valueLabel: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  errorCode?: string;
  onClear?: () => void;
  renderPicker: (closePicker: () => void) => ReactNode;
};

/** A field that shows its value and opens a picker to change it. */
export function PickerField({
  label,
  valueLabel,
  placeholder,
  icon,
  errorCode,
  onClear,
  renderPicker,
}: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueLabel || (placeholder ?? t('forms.choose'));
  const clearValue = valueLabel || errorCode ? onClear : undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} errorCode={errorCode}>
      <View style={[inputStyles.frame, errorCode !== undefined && inputStyles.invalid]}>
        <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.value}>
          {icon && <Icon name={icon} size={18} />}
          <AppText
            color={valueLabel ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </AppText>
          {!clearValue && <Icon name="chevron-down" size={18} color="textSecondary" />}
        </Touchable>
        {clearValue && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('forms.clearField', { label })}
            onPress={clearValue}
          />
        )}
      </View>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
    paddingRight: theme.spacing.md,
  },
  text: { flex: 1 },
}));

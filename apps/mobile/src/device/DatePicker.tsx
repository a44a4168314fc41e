import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../hooks/useTheme';

/** A picker is open for as long as it is mounted. */
export type DatePickerProps = {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  timeZone: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

function AndroidDatePicker({ mode, initialValue, timeZone, onConfirm, onCancel }: DatePickerProps) {
  // The element is created once, because new props reopen the dialog and reset its selection.
  const [picker] = useState(
    <DateTimePicker
      mode={mode}
      value={initialValue}
      timeZoneName={timeZone}
      onValueChange={(_event, value) => onConfirm(value)}
      onDismiss={onCancel}
    />,
  );
  return picker;
}

function IosDatePicker({
  title,
  mode,
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet title={title} onClose={onCancel}>
      <View style={styles.picker}>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          timeZoneName={timeZone}
          locale={i18n.language}
          accentColor={colors.accent}
          onValueChange={(_event, newValue) => setValue(newValue)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});

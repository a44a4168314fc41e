import { useController, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from '../InputBox';

export type TextInputFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> &
  InputBoxProps & { hint?: string };

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const NEXT_FIELD_PROPS: InputBoxProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextInputField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextInputFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorCode={fieldState.error?.message}>
      <InputBox
        {...(!inputProps.multiline && NEXT_FIELD_PROPS)}
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useValidationText } from '@/hooks/useValidationText';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, ParsedValues> extends TextFieldProps {
  control: Control<Values, unknown, ParsedValues>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string in a react-hook-form form. */
export function FormTextField<Values extends FieldValues, ParsedValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, ParsedValues>) {
  const getValidationText = useValidationText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      defaultValue={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getValidationText(fieldState.error?.message)}
    />
  );
}

import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema rejects this field. */
  invalidMessage: string;
}

/** A TextField bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}

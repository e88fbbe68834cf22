import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useTranslation } from '@/hooks/use-translation';
import { fieldErrorMessage } from '@/utils/error-message';

import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to react-hook-form, with the schema's errors translated. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const t = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && fieldErrorMessage(error.message, t)}
      {...rest}
    />
  );
}

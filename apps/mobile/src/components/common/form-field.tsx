import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useWords } from '@/hooks/use-words';
import { explainProblem } from '@/utils/explain';

import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to react-hook-form, with the contract's problems put into words. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const t = useWords();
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
      error={error && explainProblem(error.message, t)}
      {...rest}
    />
  );
}

import { useId, type ComponentProps, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

type FormFieldProps = ComponentProps<'input'> & { name: string; label: string };

export function FormField({ name, label, ...input }: FormFieldProps): ReactElement {
  const id = useId();
  const { register, getFieldState, formState } = useFormContext();
  const { error } = getFieldState(name, formState);
  return (
    <div className="op-field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        autoComplete="off"
        aria-invalid={!!error}
        aria-describedby={error && `${id}-error`}
        {...input}
        {...register(name)}
      />
      {error && (
        <p id={`${id}-error`} role="alert">
          {error.message}
        </p>
      )}
    </div>
  );
}

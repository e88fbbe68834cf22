import { type FieldProblem, fieldProblems } from '@ride/contract';
import { useId, type InputHTMLAttributes, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

interface FormFieldProps extends InputHTMLAttributes<HTMLElement> {
  name: string;
  label: string;
  hint?: string;
  /** Makes it a box of several lines. */
  rows?: number;
}

export function FormField({ name, label, hint, ...input }: FormFieldProps): ReactElement {
  const id = useId();
  const { register, getFieldState, formState } = useFormContext();
  const { error } = getFieldState(name, formState);
  const Control = input.rows ? 'textarea' : 'input';
  return (
    <div className="op-field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        autoComplete="off"
        aria-invalid={!!error}
        aria-describedby={error ? `${id}-error` : hint && `${id}-hint`}
        {...input}
        {...register(name)}
      />
      {error && (
        <p id={`${id}-error`} role="alert">
          {fieldProblems[error.message as FieldProblem] ?? error.message}
        </p>
      )}
      {hint && (
        <small id={`${id}-hint`} className="quiet">
          {hint}
        </small>
      )}
    </div>
  );
}

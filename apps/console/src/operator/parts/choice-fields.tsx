import { useId, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

interface ChoiceProps {
  name: string;
  label: string;
  /** The label of each value. */
  choices: Record<string, string>;
}

export function SelectField({ name, label, choices }: ChoiceProps): ReactElement {
  const id = useId();
  const { field, fieldState } = useController({ name });
  return (
    <div className="op-field">
      <label htmlFor={id}>{label}</label>
      <select id={id} {...field}>
        {Object.entries(choices).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
      {fieldState.error && <p role="alert">{fieldState.error.message}</p>}
    </div>
  );
}

/** Its value is the list of what is ticked. */
export function CheckboxesField({ name, label, choices }: ChoiceProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string[]>>({ name });
  const toggle = (value: string): void =>
    field.onChange(
      field.value.includes(value) ? field.value.filter((other) => other !== value) : [...field.value, value],
    );
  return (
    <fieldset className="op-field op-checkboxes">
      <legend>{label}</legend>
      {Object.entries(choices).map(([value, text]) => (
        <label key={value}>
          <input type="checkbox" checked={field.value.includes(value)} onChange={() => toggle(value)} />
          {text}
        </label>
      ))}
      {fieldState.error && <p role="alert">{fieldState.error.message}</p>}
    </fieldset>
  );
}

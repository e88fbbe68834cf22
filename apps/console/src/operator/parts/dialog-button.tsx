import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { useChange } from '../server-data';
import { typedReason } from '../typed-values';
import { FormField } from './form-field';
import { Problem } from './problem';

interface Question {
  /** On the button that opens the dialog. */
  label: string;
  title: string;
  /** What will happen. */
  effect: string;
  confirm: string;
  danger?: boolean;
}

interface DialogProps<Values> extends Question {
  schema: z.ZodType<Values, FieldValues>;
  initial?: FieldValues;
  /** `key` is the same for every try from one dialog, so that a lost reply can't move money twice. */
  send(values: Values, key: string): Promise<unknown>;
  children?: ReactNode;
}

// `crypto.randomUUID` is missing on plain HTTP.
function newKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

function ChangeDialog<Values>({
  onClose,
  ...props
}: DialogProps<Values> & { onClose(): void }): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const [key] = useState(newKey);
  const form = useForm({ resolver: zodResolver(props.schema), defaultValues: props.initial });
  const change = useChange((values: Values) => props.send(values, key));
  const close = (): void => dialog.current?.close();
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="op-dialog"
      aria-labelledby={titleId}
      onClose={onClose}
      onCancel={(event) => change.isPending && event.preventDefault()}
    >
      <form
        noValidate
        onSubmit={(event) =>
          void form.handleSubmit((values) => change.mutate(values, { onSuccess: close }))(event)
        }
      >
        <h2 id={titleId}>{props.title}</h2>
        <p>{props.effect}</p>
        <FormProvider {...form}>{props.children}</FormProvider>
        <Problem error={change.error} />
        <div className="op-actions">
          <button type="button" className="button outline" disabled={change.isPending} onClick={close}>
            Go back
          </button>
          <button className={props.danger ? 'button danger' : 'button'} disabled={change.isPending}>
            {props.confirm}
          </button>
        </div>
      </form>
    </dialog>
  );
}

/** A button that asks for the fields in `children` before it changes anything. */
export function DialogButton<Values>(props: DialogProps<Values>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <button type="button" className="button outline" onClick={() => setOpen(true)}>
        {props.label}
      </button>
      {open && <ChangeDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function ConfirmButton(props: Question & { send(): Promise<unknown> }): ReactElement {
  return <DialogButton {...props} schema={z.object({})} />;
}

export function ReasonButton({
  send,
  ...question
}: Question & { send(reason: string): Promise<unknown> }): ReactElement {
  return (
    <DialogButton
      {...question}
      schema={z.object({ reason: typedReason })}
      send={({ reason }) => send(reason)}
    >
      <FormField name="reason" label="Reason" />
    </DialogButton>
  );
}

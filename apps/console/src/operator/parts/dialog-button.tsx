import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useLocation } from 'react-router';
import { z } from 'zod';
import { typedReason } from '../typed-values';
import { ChangeDialog, type ChangeRequest, type Question } from './change-dialog';
import { FormField } from './form-field';

interface Labelled {
  /** On the button that opens the dialog. */
  label: string;
  primary?: boolean;
}

const OpenDialogContext = createContext<((request: ChangeRequest<unknown>) => void) | null>(null);

/** Holds the open dialog above the page, so that its text outlives a row which a reload takes away. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const { key: pageKey } = useLocation();
  const [open, setOpen] = useState<{ request: ChangeRequest<unknown>; pageKey: string } | null>(null);
  if (open && open.pageKey !== pageKey) setOpen(null);
  return (
    <OpenDialogContext value={(request) => setOpen({ request, pageKey })}>
      {children}
      {open && <ChangeDialog {...open.request} onClose={() => setOpen(null)} />}
    </OpenDialogContext>
  );
}

/** A button that asks for the fields in `children` before it changes anything. */
export function DialogButton<Values>({
  label,
  primary,
  ...request
}: ChangeRequest<Values> & Labelled): ReactElement {
  const openDialog = use(OpenDialogContext);
  if (!openDialog) throw new Error('DialogButton needs a DialogHost.');
  return (
    <button
      type="button"
      className={primary ? 'button' : 'button outline'}
      onClick={() => openDialog(request)}
    >
      {label}
    </button>
  );
}

export function ConfirmButton(props: Question & Labelled & { send(): Promise<unknown> }): ReactElement {
  return <DialogButton {...props} schema={z.object({})} />;
}

export function ReasonButton({
  send,
  ...question
}: Question & Labelled & { send(reason: string): Promise<unknown> }): ReactElement {
  return (
    <DialogButton
      {...question}
      schema={z.object({ reason: typedReason })}
      initial={{ reason: '' }}
      send={({ reason }) => send(reason)}
    >
      <FormField name="reason" label="Reason" />
    </DialogButton>
  );
}

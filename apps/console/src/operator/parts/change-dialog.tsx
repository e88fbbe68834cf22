import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { isOutdated, useChange } from '../server-data';
import { HeldDialog } from './held-dialog';
import { Problem } from './problem';
import { DiscardQuestion, useAskBeforeLosing } from './typed-text';

export interface Question {
  title: string;
  /** What will happen. */
  effect: string;
  confirm: string;
  danger?: boolean;
}

export interface ChangeRequest<Values> extends Question {
  schema: z.ZodType<Values, FieldValues>;
  initial?: FieldValues;
  /** `key` is the same for every try from one dialog, so that a lost reply can't move money twice. */
  send(values: Values, key: string): Promise<unknown>;
  /** A reason to ask once more before these values are sent. */
  doubt?(values: Values): string | null;
  children?: ReactNode;
}

// `crypto.randomUUID` is missing on plain HTTP.
function newKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

export function ChangeDialog<Values>({
  onClose,
  ...request
}: ChangeRequest<Values> & { onClose(): void }): ReactElement {
  const [key] = useState(newKey);
  const [isAsking, setIsAsking] = useState(false);
  const form = useForm({ resolver: zodResolver(request.schema), defaultValues: request.initial });
  const { isDirty } = form.formState;
  const change = useChange((values: Values) => request.send(values, key));
  const [doubt, setDoubt] = useState<string | null>(null);
  const isBehind = isOutdated(change.error);
  useAskBeforeLosing(isDirty);

  function submit(values: Values): void {
    const raised = request.doubt?.(values) ?? null;
    setDoubt(raised);
    if (!isBehind && (raised === null || raised === doubt)) change.mutate(values, { onSuccess: onClose });
  }

  function leave(): void {
    if (change.isPending) return;
    if (isDirty && !isBehind) setIsAsking(true);
    else onClose();
  }

  return (
    <>
      <HeldDialog title={request.title} onDismiss={leave}>
        <form
          className="op-stack"
          noValidate
          onSubmit={form.handleSubmit(submit)}
          onChange={() => setDoubt(null)}
        >
          <p>{request.effect}</p>
          <FormProvider {...form}>{request.children}</FormProvider>
          {doubt && !isBehind && (
            <p className="op-problem" role="alert">
              {doubt}
            </p>
          )}
          <Problem error={change.error} />
          <div className="op-actions">
            {isBehind ? (
              <button type="button" className="button" onClick={onClose}>
                Look again
              </button>
            ) : (
              <>
                <button type="button" className="button outline" disabled={change.isPending} onClick={leave}>
                  Go back
                </button>
                <button className={request.danger ? 'button danger' : 'button'} disabled={change.isPending}>
                  {doubt ? `${request.confirm} anyway` : request.confirm}
                </button>
              </>
            )}
          </div>
        </form>
      </HeldDialog>
      {isAsking && <DiscardQuestion onKeep={() => setIsAsking(false)} onDiscard={onClose} />}
    </>
  );
}

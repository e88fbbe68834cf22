import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { HeldDialog } from './held-dialog';

interface DiscardQuestionProps {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardQuestion({ onKeep, onDiscard }: DiscardQuestionProps): ReactElement {
  return (
    <HeldDialog title="Discard what you typed?" onDismiss={onKeep}>
      <p>It has not been saved.</p>
      <div className="op-actions">
        <button type="button" className="button outline" onClick={onKeep}>
          Keep editing
        </button>
        <button type="button" className="button danger" onClick={onDiscard}>
          Discard
        </button>
      </div>
    </HeldDialog>
  );
}

/** Has a member for each form that holds unsaved text. */
const UnsavedContext = createContext(new Set<symbol>());

export function useUnsavedForms(): Set<symbol> {
  return use(UnsavedContext);
}

export function useAskBeforeLosing(isUnsaved: boolean): void {
  const forms = useUnsavedForms();
  useEffect(() => {
    if (!isUnsaved) return;
    const form = Symbol();
    forms.add(form);
    return () => void forms.delete(form);
  }, [forms, isUnsaved]);
}

/** Asks before a link, Back, a reload or closing the tab would lose typed text. A router takes one blocker only. */
export function TypedTextGuard({ children }: { children: ReactNode }): ReactElement {
  const [forms] = useState(() => new Set<symbol>());
  const blocker = useBlocker(
    ({ currentLocation: from, nextLocation: to }) =>
      forms.size > 0 && from.pathname + from.search !== to.pathname + to.search,
  );
  useBeforeUnload((event) => forms.size > 0 && event.preventDefault());
  return (
    <UnsavedContext value={forms}>
      {children}
      {blocker.state === 'blocked' && <DiscardQuestion onKeep={blocker.reset} onDiscard={blocker.proceed} />}
    </UnsavedContext>
  );
}

import {
  useId,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
} from 'react';

interface HeldDialogProps {
  title: string;
  /** Hides the page behind it. */
  opaque?: boolean;
  /** Escape was pressed. */
  onDismiss?(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered: only its owner closes it, never the browser. */
export function HeldDialog({ title, opaque = false, onDismiss, children }: HeldDialogProps): ReactElement {
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    // Closing it, unlike removing it, gives the focus back.
    return () => dialog?.close();
  }, []);
  const dismiss = (event: SyntheticEvent): void => {
    event.preventDefault();
    onDismiss?.();
  };

  return (
    <dialog
      ref={ref}
      className={opaque ? 'op-dialog opaque' : 'op-dialog'}
      aria-labelledby={titleId}
      // Browsers let a page refuse only every other `cancel`, but every key press.
      onKeyDown={(event) => event.key === 'Escape' && dismiss(event)}
      onCancel={dismiss}
      onClose={() => ref.current?.showModal()}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
}

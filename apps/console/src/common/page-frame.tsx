import './page-frame.css';

import type { ReactElement, ReactNode } from 'react';

import { messages } from '../locales';

export function Wordmark(): ReactElement {
  return (
    <p className="wordmark">
      <img src="/mark.svg" alt="" width={36} height={36} />
      Bike Car Ride
    </p>
  );
}

interface FrameProps {
  title: string;
  lead?: string;
  children?: ReactNode;
}

/** A page that is one narrow column: a form or a message. */
export function NarrowPage({ title, lead, children }: FrameProps): ReactElement {
  return (
    <main className="narrow-page">
      <Wordmark />
      <header aria-live="polite">
        <h1>{title}</h1>
        {lead && <p className="quiet">{lead}</p>}
      </header>
      {children}
    </main>
  );
}

/** Stands in for a page until its first answer has come. */
export function WaitingPage({ failed, onRetry }: { failed: boolean; onRetry(): void }): ReactElement {
  if (!failed) return <NarrowPage title={messages.loading} />;
  return (
    <NarrowPage title={messages.unreachable}>
      <button type="button" className="button" onClick={onRetry}>
        {messages.tryAgain}
      </button>
    </NarrowPage>
  );
}

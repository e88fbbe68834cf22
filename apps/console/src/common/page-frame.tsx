import './page-frame.css';

import { supportLine } from '@ride/contract';
import { interpolate } from '@ride/locales';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { messages, strings } from '../locales';
import { cityQuery } from './page-queries';

export function Wordmark(): ReactElement {
  return (
    <p className="wordmark">
      <img src="/mark.svg" alt="" width={36} height={36} />
      {useQuery(cityQuery).data?.service.name}
    </p>
  );
}

/** On every page, so that "contact the operator" always has its answer in view. */
export function ServiceFooter(): ReactElement {
  const service = useQuery(cityQuery).data?.service;
  const contact = service && supportLine(service);
  return (
    <footer className="service-footer quiet">
      {contact && <p>{interpolate(strings.service.contact, { contact })}</p>}
      <p>
        {(['help', 'terms', 'privacy'] as const).map((page) => (
          <a key={page} href={`/${page}`}>
            {strings.service[page]}
          </a>
        ))}
      </p>
    </footer>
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
      <ServiceFooter />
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

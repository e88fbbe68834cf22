import './service-pages.css';

import { supportChannels } from '@ride/contract';
import { interpolate } from '@ride/locales';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NarrowPage, WaitingPage } from '../common/page-frame';
import { cityQuery } from '../common/page-queries';
import { publicApi } from '../common/public-api';
import { messages, strings } from '../locales';

const words = strings.service;
const detailsQuery = { queryKey: ['service-details'], queryFn: () => publicApi.getServiceDetails({}) };

export function HelpPage(): ReactElement {
  const { data: city, isError, refetch } = useQuery(cityQuery);
  if (!city) return <WaitingPage failed={isError} onRetry={refetch} />;
  const channels = supportChannels(city.service);
  return (
    <NarrowPage title={words.help} lead={interpolate(words.helpIntro, { service: city.service.name })}>
      {channels.map(({ kind, shown, url }) => (
        <a key={kind} className="button outline" href={url} aria-label={`${words[kind]}: ${shown}`}>
          {shown}
        </a>
      ))}
      {channels.length === 0 && <p>{words.noContact}</p>}
      <p className="notice">{interpolate(words.emergency, { number: city.emergencyNumber })}</p>
    </NarrowPage>
  );
}

export function TermsPage(): ReactElement {
  const { data, isError, refetch } = useQuery(detailsQuery);
  if (!data) return <WaitingPage failed={isError} onRetry={refetch} />;
  return (
    <NarrowPage title={words.termsTitle}>
      <p className="legal-text">{data.terms || words.noTerms}</p>
    </NarrowPage>
  );
}

/** The operator's policy, if there is one, and then what the software collects in any case. */
export function PrivacyPage(): ReactElement {
  const { data, isError, refetch } = useQuery(detailsQuery);
  if (!data) return <WaitingPage failed={isError} onRetry={refetch} />;
  const { title, intro, ...kinds } = strings.account.data;
  return (
    <NarrowPage title={words.privacyTitle}>
      {data.privacyPolicy && <p className="legal-text">{data.privacyPolicy}</p>}
      <h2>{title}</h2>
      <p>{intro}</p>
      {Object.values(kinds).map((kind) => (
        <p key={kind.title} className="legal-text">
          <strong>{kind.title}</strong>
          {'\n'}
          {kind.body}
        </p>
      ))}
    </NarrowPage>
  );
}

export function NotFoundPage(): ReactElement {
  return (
    <NarrowPage title={messages.notFound} lead={messages.notFoundText}>
      <a className="button" href="/app/">
        {messages.account.openApp}
      </a>
    </NarrowPage>
  );
}

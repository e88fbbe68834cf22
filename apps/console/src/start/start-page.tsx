import './start-page.css';

import { interpolate } from '@ride/locales';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ServiceFooter, WaitingPage, Wordmark } from '../common/page-frame';
import { cityQuery } from '../common/page-queries';
import { messages } from '../locales';
import { DemoDetails } from './demo-details';
import { StreetPicture } from './street-picture';

const words = messages.start;

const operate = { href: '/console', title: words.operate, text: words.operateText };
const serviceDoors = [{ href: '/app/', title: words.app, text: words.appText }, operate];
const demoDoors = [
  { href: '/app/?demo=rider', title: words.ride, text: words.rideText },
  { href: '/app/?demo=driver', title: words.drive, text: words.driveText },
  operate,
];

export function StartPage(): ReactElement {
  const { data: city, isError, refetch } = useQuery(cityQuery);
  if (!city) return <WaitingPage failed={isError} onRetry={refetch} />;

  return (
    <>
      <header className="start-hero dark">
        <div className="start-column">
          <div className="start-pitch">
            <div className="start-brand">
              <Wordmark />
              {city.demo && <span className="start-badge">{words.demo}</span>}
            </div>
            <h1>{interpolate(words.title, { city: city.name })}</h1>
            <p>{city.demo ? words.demoNotice : words.lead}</p>
          </div>
          <StreetPicture />
        </div>
      </header>
      <main className="start-column start-main">
        <nav className="start-doors">
          {(city.demo ? demoDoors : serviceDoors).map(({ href, title, text }) => (
            <a
              key={href}
              className="card"
              href={href}
              target={city.demo ? '_blank' : undefined}
              rel="noreferrer"
            >
              <h2>
                {title}
                <svg viewBox="0 0 24 24" aria-hidden>
                  <path d="M5 12h14m-6-6 6 6-6 6" />
                </svg>
              </h2>
              <p>{text}</p>
            </a>
          ))}
        </nav>
        {city.demo && <DemoDetails />}
        <ServiceFooter />
      </main>
    </>
  );
}

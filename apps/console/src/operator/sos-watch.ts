import { openLiveLink } from '@ride/client';
import { useEffect, useRef, useState } from 'react';
import { useAlarm } from './alarm';
import { reloadAll } from './server-data';

interface SosWatch {
  /** False while the link that brings new reports is down. */
  isLive: boolean;
  isMuted: boolean;
}

/** Reloads when a report is raised, and on each connect for those missed. Sounds the alarm for a new SOS. */
export function useSosWatch(openSos: number, isSignedIn: boolean): SosWatch {
  const { isMuted, raise } = useAlarm(openSos > 0 || !isSignedIn);
  const [isLive, setIsLive] = useState(true);

  useEffect(() => {
    // No SOS reaches a console whose session has ended, which is as urgent as one.
    if (!isSignedIn) return raise();
    const refresh = (): void => void reloadAll();
    const link = openLiveLink(
      { baseUrl: location.origin, onSignedOut: refresh },
      {
        'report.raised': ({ category }) => {
          if (category === 'sos') raise();
          refresh();
        },
        snapshot: refresh,
        connection: setIsLive,
      },
    );
    return () => link.close();
  }, [isSignedIn, raise]);

  // The count also tells of those raised while the link was down.
  const knownSos = useRef(0);
  useEffect(() => {
    if (openSos > knownSos.current) raise();
    knownSos.current = openSos;
  }, [openSos, raise]);

  return { isLive, isMuted };
}

import { openLiveLink } from '@ride/client';
import type { SafetyReport } from '@ride/contract';
import { useEffect, useRef, useState } from 'react';
import { useAlarm } from './alarm';
import { reloadAll } from './server-data';

interface SosWatch {
  /** The link that brings new reports has been down for longer than a reconnect takes. */
  isCutOff: boolean;
  isMuted: boolean;
  /** Those that the server could not store, the latest of each person. They last until dismissed, or stored after all. */
  unsaved: SafetyReport[];
  dismiss(report: SafetyReport): void;
}

const RECONNECT_MS = 5000;

const without = (reports: SafetyReport[], { reporterId }: SafetyReport): SafetyReport[] =>
  reports.filter((report) => report.reporterId !== reporterId);

/** Reloads when a report is raised, and on each connect for those missed. Sounds the alarm for a new SOS. */
export function useSosWatch(openSos: number, isSignedIn: boolean): SosWatch {
  const [unsaved, setUnsaved] = useState<SafetyReport[]>([]);
  const [isLive, setIsLive] = useState(false);
  const [isCutOff, setIsCutOff] = useState(false);
  const { isMuted, raise } = useAlarm(openSos + unsaved.length > 0 || !isSignedIn || isCutOff);

  useEffect(() => {
    if (isLive || !isSignedIn) return;
    const timer = setTimeout(() => {
      setIsCutOff(true);
      raise();
    }, RECONNECT_MS);
    return () => {
      clearTimeout(timer);
      setIsCutOff(false);
    };
  }, [isLive, isSignedIn, raise]);

  useEffect(() => {
    // No SOS reaches a console whose session has ended, which is as urgent as one.
    if (!isSignedIn) return raise();
    const refresh = (): void => void reloadAll();
    const link = openLiveLink(
      { baseUrl: location.origin, onSignedOut: refresh },
      {
        'report.raised': (report) => {
          if (report.category === 'sos') {
            setUnsaved((held) => [...without(held, report), ...(report.unsaved ? [report] : [])]);
            raise();
          }
          if (!report.unsaved) refresh();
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

  return { isCutOff, isMuted, unsaved, dismiss: (report) => setUnsaved((held) => without(held, report)) };
}

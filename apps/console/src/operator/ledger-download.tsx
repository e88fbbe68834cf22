import { fileRoutes } from '@ride/contract';
import { useState, type ReactElement } from 'react';
import { DayRange, isBackwards } from './parts/day-range';

export function LedgerDownload(): ReactElement {
  const [days, setDays] = useState({ from: '', to: '' });
  const query = new URLSearchParams(days);
  return (
    <section className="card op-stack">
      <h2>Ledger</h2>
      <p className="quiet">
        Every movement of money. Leave the days empty for all of it. The spreadsheet adds up in any language’s
        settings, and the CSV is for programs.
      </p>
      <DayRange days={days} onChange={setDays}>
        {!isBackwards(days) && (
          <>
            <a className="button outline" href={`${fileRoutes.getLedgerXlsx.path}?${query}`} download>
              Download the spreadsheet
            </a>
            <a className="button outline" href={`${fileRoutes.getLedgerCsv.path}?${query}`} download>
              Download the CSV
            </a>
          </>
        )}
      </DayRange>
    </section>
  );
}

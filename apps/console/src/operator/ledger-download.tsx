import { fileRoutes } from '@ride/contract';
import { useState, type ReactElement } from 'react';

export function LedgerDownload(): ReactElement {
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const href = `${fileRoutes.getLedgerCsv.path}?${new URLSearchParams({ from, to })}`;
  return (
    <section className="card op-stack">
      <h2>Ledger</h2>
      <p className="quiet">Every movement of money, as a spreadsheet. Leave the days empty for all of it.</p>
      <div className="op-days">
        <label>
          First day
          <input type="date" value={from} max={to} onChange={(event) => setFrom(event.target.value)} />
        </label>
        <label>
          Last day
          <input type="date" value={to} min={from} onChange={(event) => setTo(event.target.value)} />
        </label>
        {from && to && to < from ? (
          <p className="op-problem" role="alert">
            The last day is before the first.
          </p>
        ) : (
          <a className="button outline" href={href} download>
            Download the ledger (CSV)
          </a>
        )}
      </div>
    </section>
  );
}

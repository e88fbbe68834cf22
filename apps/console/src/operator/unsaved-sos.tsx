import type { SafetyReport } from '@ride/contract';
import type { ReactElement } from 'react';
import { ReportFacts } from './reports/report-facts';

/** All that an operator needs is here, since the server may be unable to answer anything else. */
export function UnsavedSos({ report, onDismiss }: { report: SafetyReport; onDismiss(): void }): ReactElement {
  return (
    <section className="card op-stack op-urgent" role="alert">
      <h2>SOS from {report.reporterName ?? 'someone on a ride'}</h2>
      <p>
        The server could not store it, so it is not under Safety and goes when this page is closed. Check the
        server’s disk and database.
      </p>
      <ReportFacts report={report} />
      <div className="op-actions">
        <button type="button" className="button outline" onClick={onDismiss}>
          Dismiss
        </button>
      </div>
    </section>
  );
}

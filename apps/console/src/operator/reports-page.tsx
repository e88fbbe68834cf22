import type { SafetyReport } from '@ride/contract';
import { useState, type ReactElement } from 'react';
import { FilterTabs, useShownTab } from './parts/filters';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { ReportCard } from './reports/report-card';
import { operatorApi } from './server-data';

const tabs = { open: 'Open', closed: 'Closed' };

/** One map at a time, since a browser allows only a few WebGL canvases. */
function ReportList({ reports }: { reports: SafetyReport[] }): ReactElement[] {
  const [chosenId, setChosenId] = useState<string>();
  const mapped =
    reports.find(({ id }) => id === chosenId) ?? reports.find(({ category }) => category === 'sos');
  return reports.map((report) => (
    <ReportCard
      key={report.id}
      report={report}
      mapShown={report === mapped}
      onShowMap={() => setChosenId(report.id)}
    />
  ));
}

export function ReportsPage(): ReactElement {
  const status = useShownTab(tabs);
  return (
    <>
      <PageHead title="Safety reports">
        <FilterTabs tabs={tabs} />
      </PageHead>
      <PagedList
        source={['reports', status]}
        load={(cursor) => operatorApi.listReports({ status, cursor })}
        empty={
          status === 'open'
            ? 'No open reports. Keep the console open: an SOS appears the moment it is raised.'
            : 'No closed reports.'
        }
      >
        {(reports) => <ReportList reports={reports} />}
      </PagedList>
    </>
  );
}

import { type SafetyReport, timing } from '@ride/contract';
import { formatDistanceStrict } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { RouteMap } from '../common/route-map';
import { useCityFormats } from './city-formats';
import { ChangeButton } from './parts/change-button';
import { Facts } from './parts/facts';
import { FilterTabs, useShownTab } from './parts/filters';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { UserLink } from './parts/user-link';
import { operatorApi } from './server-data';
import { humanize } from './labels';

const tabs = { open: 'Open', closed: 'Closed' };

interface ReportEntryProps {
  report: SafetyReport;
  mapShown: boolean;
  onShowMap(): void;
}

/** An old position must not pass for where the person is now. */
function PositionAge({ at, raisedAt }: { at: number; raisedAt: number }): ReactElement {
  const { clockTime } = useCityFormats();
  if (raisedAt - at <= timing.reachableMs) return <>{clockTime(at)}</>;
  if (raisedAt - at >= millisecondsInDay) return <strong>A day or more before the SOS, or not known</strong>;
  return (
    <strong>
      {clockTime(at)}, {formatDistanceStrict(at, raisedAt)} before the SOS
    </strong>
  );
}

function ReportEntry({ report, mapShown, onShowMap }: ReportEntryProps): ReactElement {
  const { dateTime } = useCityFormats();
  const { position, positionAt, reporterPhone, rideId } = report;
  const open = report.status === 'open';
  const sos = report.category === 'sos';
  return (
    <article className={sos && open ? 'card op-split op-urgent' : 'card op-split'}>
      <div className="op-stack">
        <h2>{sos ? 'SOS' : humanize(report.category)}</h2>
        {report.text && <p className="op-typed">{report.text}</p>}
        <Facts
          of={{
            From: <UserLink id={report.reporterId} name={report.reporterName} />,
            Phone: reporterPhone && <a href={`tel:${reporterPhone}`}>{reporterPhone}</a>,
            Raised: dateTime(report.createdAt),
            'Sent again': report.repeatedAt !== null && dateTime(report.repeatedAt),
            Position: position && `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`,
            'Position taken': positionAt !== null && (
              <PositionAge at={positionAt} raisedAt={report.repeatedAt ?? report.createdAt} />
            ),
            Ride: rideId && <Link to={`/console/rides/${rideId}`}>Open the ride</Link>,
          }}
        />
        <div className="op-actions">
          <ChangeButton
            label={open ? 'Close report' : 'Reopen'}
            send={() =>
              operatorApi.setReportStatus({ reportId: report.id, status: open ? 'closed' : 'open' })
            }
          />
          {position && !mapShown && (
            <button type="button" className="button outline" onClick={onShowMap}>
              Show on map
            </button>
          )}
        </div>
      </div>
      {position && mapShown && <RouteMap position={position} />}
    </article>
  );
}

/** One map at a time, since a browser allows only a few WebGL canvases. */
function ReportList({ reports }: { reports: SafetyReport[] }): ReactElement[] {
  const [chosenId, setChosenId] = useState<string>();
  const mapped = reports.find(({ id }) => id === chosenId) ?? reports.find(({ position }) => position);
  return reports.map((report) => (
    <ReportEntry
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

import type { SafetyReport } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { RouteMap } from '../../common/route-map';
import { humanize } from '../labels';
import { Tag } from '../parts/tag';
import { RideMap, rideRecordQuery } from '../rides/ride-map';
import { ReportButtons } from './report-buttons';
import { ReportFacts } from './report-facts';

function ReportMap({ report: { rideId, position, status } }: { report: SafetyReport }): ReactElement {
  const record = useQuery({
    ...rideRecordQuery(rideId ?? ''),
    enabled: rideId !== null && status === 'open',
  }).data;
  return record ? <RideMap record={record} sos={position} /> : <RouteMap sos={position} />;
}

interface ReportCardProps {
  report: SafetyReport;
  mapShown?: boolean;
  onShowMap?(): void;
}

export function ReportCard({ report, mapShown = false, onShowMap }: ReportCardProps): ReactElement {
  const isSos = report.category === 'sos';
  const isOpen = report.status === 'open';
  return (
    <article className={isSos && isOpen ? 'card op-split op-urgent' : 'card op-split'}>
      <div className="op-stack">
        <h2>
          {isSos ? 'SOS' : humanize(report.category)}
          {!isOpen && (
            <>
              {' '}
              <Tag>Closed</Tag>
            </>
          )}
        </h2>
        {report.text && <p className="op-typed">{report.text}</p>}
        <ReportFacts report={report} />
        <div className="op-actions">
          <ReportButtons report={report} />
          {isSos && !mapShown && onShowMap && (
            <button type="button" className="button outline" onClick={onShowMap}>
              Show on map
            </button>
          )}
          <Link to={`/console/log?targetId=${report.id}`}>Notes</Link>
        </div>
      </div>
      {isSos && mapShown && <ReportMap report={report} />}
    </article>
  );
}

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { operatorApi, operatorQuery } from '../server-data';
import { ReportCard } from './report-card';

export function ReportPage(): ReactElement {
  const { reportId = '' } = useParams();
  const query = useQuery({
    ...operatorQuery('report', reportId),
    queryFn: () => operatorApi.getReport({ reportId }),
  });
  return (
    <>
      <PageHead title="Safety report" />
      <Loaded query={query}>{(report) => <ReportCard report={report} mapShown />}</Loaded>
    </>
  );
}

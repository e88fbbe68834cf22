import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { ReceivedRatings } from '../ratings/received-ratings';
import { operatorApi, operatorQuery } from '../server-data';
import { DriverReview } from './driver-review';

export function DriverPage(): ReactElement {
  const { userId = '' } = useParams();
  const query = useQuery({
    ...operatorQuery('driver', userId),
    queryFn: () => operatorApi.getDriver({ userId }),
  });
  return (
    <>
      <PageHead title="Driver" />
      <Loaded query={query}>{(driver) => <DriverReview driver={driver} />}</Loaded>
      {query.data && <ReceivedRatings userId={userId} />}
    </>
  );
}

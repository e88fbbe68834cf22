import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { DataTable } from '../parts/data-table';
import { PagedList } from '../parts/paged-list';
import { UserLink } from '../parts/user-link';
import { operatorApi } from '../server-data';
import { RatingLine } from './rating-line';

export function ReceivedRatings({ userId }: { userId: string }): ReactElement {
  const { dateTime } = useCityFormats();
  return (
    <>
      <h2>Ratings</h2>
      <PagedList
        source={['ratings', userId]}
        load={(cursor) => operatorApi.listUserRatings({ userId, cursor })}
        empty="Nobody has rated them yet."
      >
        {(ratings) => (
          <DataTable
            label="Ratings"
            rows={ratings}
            columns={{
              Ride: ({ rideId, at }) => (
                <Link className="op-whole" to={`/console/rides/${rideId}`}>
                  {dateTime(at)}
                </Link>
              ),
              From: ({ authorId, authorName, by }) => (
                <>
                  <UserLink id={authorId} name={authorName} />
                  {by === 'driver' && <small>Their driver</small>}
                </>
              ),
              Rating: (rating) => <RatingLine rating={rating} />,
            }}
          />
        )}
      </PagedList>
    </>
  );
}

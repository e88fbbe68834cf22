import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loaded } from '../parts/loaded';
import { UserLink } from '../parts/user-link';
import { operatorApi, operatorQuery } from '../server-data';
import { RatingLine } from './rating-line';

export function RideRatings({ rideId }: { rideId: string }): ReactElement {
  const query = useQuery({
    ...operatorQuery('ride-ratings', rideId),
    queryFn: () => operatorApi.listRideRatings({ rideId }),
  });
  return (
    <section className="card op-stack" aria-label="Ratings">
      <h2>Ratings</h2>
      <Loaded query={query}>
        {({ ratings }) =>
          ratings.length === 0 ? (
            <p className="quiet">Neither side has rated this ride.</p>
          ) : (
            ratings.map((rating) => (
              <p key={rating.by}>
                From the {rating.by},{' '}
                <UserLink asDriver={rating.by === 'driver'} id={rating.authorId} name={rating.authorName} />:{' '}
                <RatingLine rating={rating} />
              </p>
            ))
          )
        }
      </Loaded>
    </section>
  );
}

import { LOW_RATING_STARS, type RatingRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { Tag } from '../parts/tag';

export function RatingLine({ rating: { stars, comment } }: { rating: RatingRecord }): ReactElement {
  return (
    <>
      <Tag alarming={stars <= LOW_RATING_STARS}>{stars === 1 ? '1 star' : `${stars} stars`}</Tag>
      {comment && <span className="op-typed">“{comment}”</span>}
    </>
  );
}

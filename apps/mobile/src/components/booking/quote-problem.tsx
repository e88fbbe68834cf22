import { isRefusal } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useWords } from '@/hooks/use-words';
import { explain } from '@/utils/explain';

/** Why there are no fares, and what to do about it. */
export function QuoteProblem({
  error,
  onRetry,
  onChangePlaces,
}: {
  error: unknown;
  onRetry: () => void;
  onChangePlaces: () => void;
}): ReactElement {
  const t = useWords();
  const aboutPlaces = isRefusal(error, 'outside_city', 'no_route', 'trip_too_short');
  return (
    <>
      <Notice kind="danger" text={explain(error, t)} />
      <PillButton
        kind="tinted"
        size="small"
        label={t(aboutPlaces ? 'booking.options.changePlaces' : 'common.retry')}
        onPress={() => (aboutPlaces ? onChangePlaces() : onRetry())}
      />
    </>
  );
}

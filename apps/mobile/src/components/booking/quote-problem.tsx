import { isRefusal } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useTranslation } from '@/hooks/use-translation';
import { errorMessage } from '@/utils/error-message';

/** Asking again for the same places would not help. */
export function isAboutPlaces(error: unknown): boolean {
  return isRefusal(error, 'outside_city', 'far_from_road', 'no_route', 'trip_too_short');
}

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
  const t = useTranslation();
  const aboutPlaces = isAboutPlaces(error);
  return (
    <>
      <Notice kind="danger" text={errorMessage(error, t)} />
      <PillButton
        kind="tinted"
        size="small"
        label={t(aboutPlaces ? 'booking.options.changePlaces' : 'common.retry')}
        onPress={() => (aboutPlaces ? onChangePlaces() : onRetry())}
      />
    </>
  );
}

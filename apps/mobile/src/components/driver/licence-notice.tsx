import { licenceState, wallClock } from '@ride/contract';
import type { ReactElement } from 'react';

import { SupportLine } from '@/components/account/support-contact';
import { Notice } from '@/components/common/notice';
import { useCity } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { serverNow } from '@/services/server-time';

export function useLicenceState(expiresOn: string | null): ReturnType<typeof licenceState> {
  return licenceState(expiresOn, wallClock(serverNow(), useCity().utcOffsets).toISOString().slice(0, 10));
}

/** Warns a driver before their licence runs out, and says so once it has. */
export function LicenceNotice({ expiresOn }: { expiresOn: string }): ReactElement {
  const t = useTranslation();
  const date = useFormat().day(expiresOn);
  const hasExpired = useLicenceState(expiresOn) === 'expired';
  return (
    <Notice
      kind={hasExpired ? 'danger' : 'info'}
      text={t(hasExpired ? 'service.licenceExpired' : 'service.licenceExpiring', { date })}
    >
      <SupportLine />
    </Notice>
  );
}

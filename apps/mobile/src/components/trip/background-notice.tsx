import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';
import { Notice } from '@/components/common/notice';
import { NotificationsNotice } from '@/components/common/notifications-notice';
import { useTranslation } from '@/hooks/use-translation';
import { hasBackgroundLocation } from '@/services/background/location-updates';
import { useNotificationsRefused } from '@/services/push-service';
import { useBackground } from '@/stores/background';

/** Tells a waiting rider what happens when they lock the phone. */
export function BackgroundNotice(): ReactElement | null {
  const t = useTranslation();
  const status = useBackground((state) => state.status);
  const refused = useNotificationsRefused();
  if (hasBackgroundLocation && refused) return <NotificationsNotice to="rider" />;
  if (status === 'failed') return <Notice icon="crosshairs-off" text={t('alerts.rider.failed')} />;
  if (hasBackgroundLocation && status === 'off') return null;
  return (
    <AppText kind="caption" tone="quiet">
      {t(hasBackgroundLocation ? 'alerts.rider.running' : 'alerts.rider.browser')}
    </AppText>
  );
}

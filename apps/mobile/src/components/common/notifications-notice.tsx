import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { Notice } from './notice';
import { OpenSettingsButton } from './open-settings-button';

/** For someone who waits for news and has refused notifications. */
export function NotificationsNotice({ to }: { to: 'rider' | 'driver' }): ReactElement {
  const t = useTranslation();
  return (
    <Notice icon="bell-off-outline" text={t(`alerts.refused.${to}`)}>
      <OpenSettingsButton permission="notifications" />
    </Notice>
  );
}

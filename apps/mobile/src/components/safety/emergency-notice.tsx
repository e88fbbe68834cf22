import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { toast } from '@/components/common/toasts';
import { useCity } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';

/** Points to the emergency number, since a report is not read at once. */
export function EmergencyNotice(): ReactElement {
  const t = useTranslation();
  const number = useCity().emergencyNumber;
  return (
    <Notice icon="phone-alert-outline" text={t('account.safety.emergency')}>
      <PillButton
        kind="outline"
        size="small"
        label={t('trip.sos.confirm', { number })}
        onPress={() =>
          openURL(`tel:${number}`).catch(() => toast(t('trip.sos.noDialler', { number }), 'error'))
        }
      />
    </Notice>
  );
}

import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { toast } from '@/components/common/toasts';
import { useCity } from '@/hooks/use-me';
import { useWords } from '@/hooks/use-words';

/** Sends someone in danger to the dialler, and not to a form that is read later. */
export function EmergencyNotice(): ReactElement {
  const t = useWords();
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

import { supportChannels } from '@ride/contract';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';
import { MenuRow } from '@/components/common/menu-row';
import { toast } from '@/components/common/toasts';
import { useService } from '@/hooks/use-service';
import { useTranslation } from '@/hooks/use-translation';
import { supportSentence } from '@/utils/error-message';

const icons = { call: 'phone-outline', write: 'email-outline' } as const;

/** Rows that call or write to the operator. */
export function SupportRows(): ReactElement {
  const t = useTranslation();
  const channels = supportChannels(useService());
  if (channels.length === 0) return <AppText tone="quiet">{t('service.noContact')}</AppText>;
  return (
    <>
      {channels.map(({ kind, shown, url }) => (
        <MenuRow
          key={kind}
          icon={icons[kind]}
          label={t(`service.${kind}`)}
          detail={shown}
          onPress={() =>
            Linking.openURL(url).catch(() => toast(t('service.cannotOpen', { contact: shown }), 'info'))
          }
        />
      ))}
    </>
  );
}

/** Goes under any sentence that sends someone to the operator. */
export function SupportLine(): ReactElement | null {
  const sentence = supportSentence(useService(), useTranslation());
  return sentence ? (
    <AppText kind="small" selectable>
      {sentence}
    </AppText>
  ) : null;
}

/** Goes under what a driver owes or is owed. */
export function SettlingUp(): ReactElement {
  const t = useTranslation();
  const { settlingUp } = useService();
  return (
    <>
      <AppText kind="small" selectable>
        {settlingUp || t('service.askToSettle')}
      </AppText>
      {!settlingUp && <SupportLine />}
    </>
  );
}

import type { ReactElement } from 'react';

import { SettlingUp, SupportRows } from '@/components/account/support-contact';
import { AppText } from '@/components/common/app-text';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { SectionTitle } from '@/components/common/section-title';
import { useService } from '@/hooks/use-service';
import { useTranslation } from '@/hooks/use-translation';
import { useSession } from '@/stores/session';

export function HelpScreen(): ReactElement {
  const t = useTranslation();
  const { name, settlingUp } = useService();
  const number = useSession((state) => state.city?.emergencyNumber);
  return (
    <Page title={t('service.help')}>
      <AppText>{t('service.helpIntro', { service: name })}</AppText>
      <SupportRows />
      {number && <Notice icon="phone-alert-outline" text={t('service.emergency', { number })} />}
      {Boolean(settlingUp) && (
        <>
          <SectionTitle text={t('service.settling')} />
          <SettlingUp />
        </>
      )}
    </Page>
  );
}

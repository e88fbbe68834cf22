import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalText } from '@/components/account/legal-text';
import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { IconDisc } from '@/components/common/icon';
import { Page } from '@/components/common/page';
import { SectionTitle } from '@/components/common/section-title';
import { QueryFallback } from '@/components/common/states';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

const kinds = [
  ['location', 'map-marker-outline'],
  ['contact', 'card-account-phone-outline'],
  ['content', 'message-text-outline'],
  ['identifiers', 'fingerprint'],
  ['usage', 'history'],
  ['diagnostics', 'bug-outline'],
] as const;

/** The operator's policy, if there is one, and then what the app collects in any case. */
export function PrivacyScreen(): ReactElement {
  const t = useTranslation();
  const details = useQuery(queries.serviceDetails);
  return (
    <Page title={t('service.privacyTitle')}>
      {!details.data && <QueryFallback query={details} />}
      {details.data?.privacyPolicy ? <LegalText text={details.data.privacyPolicy} /> : null}
      <SectionTitle text={t('account.data.title')} />
      <AppText tone="quiet">{t('account.data.intro')}</AppText>
      {kinds.map(([kind, icon]) => (
        <Card key={kind} style={styles.card}>
          <IconDisc name={icon} />
          <View style={styles.words}>
            <AppText weight="medium">{t(`account.data.${kind}.title`)}</AppText>
            <AppText kind="small" tone="quiet">
              {t(`account.data.${kind}.body`)}
            </AppText>
          </View>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, words: { flex: 1, gap: 2 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { IconDisc } from '@/components/common/icon';
import { Page } from '@/components/common/page';
import { useTranslation } from '@/hooks/use-translation';

const kinds = [
  ['location', 'map-marker-outline'],
  ['contact', 'card-account-phone-outline'],
  ['content', 'message-text-outline'],
  ['identifiers', 'fingerprint'],
  ['usage', 'history'],
  ['diagnostics', 'bug-outline'],
] as const;

export function DataCollectedScreen(): ReactElement {
  const t = useTranslation();
  return (
    <Page title={t('account.data.title')}>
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

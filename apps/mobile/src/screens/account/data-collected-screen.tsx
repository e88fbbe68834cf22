import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { IconDisc } from '@/components/common/icon';
import { Page } from '@/components/common/page';
import { useWords } from '@/hooks/use-words';

const kinds = [
  ['location', 'map-marker-outline'],
  ['contact', 'card-account-phone-outline'],
  ['content', 'message-text-outline'],
  ['identifiers', 'fingerprint'],
  ['usage', 'history'],
  ['diagnostics', 'bug-outline'],
] as const;

export function DataCollectedScreen(): ReactElement {
  const t = useWords();
  return (
    <Page title={t('account.data.title')}>
      <Copy tone="quiet">{t('account.data.intro')}</Copy>
      {kinds.map(([kind, icon]) => (
        <Card key={kind} style={styles.card}>
          <IconDisc name={icon} />
          <View style={styles.words}>
            <Copy weight="medium">{t(`account.data.${kind}.title`)}</Copy>
            <Copy kind="small" tone="quiet">
              {t(`account.data.${kind}.body`)}
            </Copy>
          </View>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, words: { flex: 1, gap: 2 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';

/** One line, which a small phone has room for under the PIN. */
export function HelmetReminder(): ReactElement {
  const t = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="racing-helmet" size={20} tone="goldText" />
      <AppText kind="small" weight="medium" style={styles.text}>
        {t('pickup.helmet')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { PillButton } from '@/components/common/pill-button';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

interface Props {
  /** Unknown after a restart, until the trip is shared again. */
  url: string | undefined;
  stopping: boolean;
  onStop: () => void;
}

/** One row, since it stays for the rest of the ride and takes its height from the map. */
export function SharedLink({ url, stopping, onStop }: Props): ReactElement {
  const t = useTranslation();
  return (
    <View style={[styles.row, { backgroundColor: usePalette().goldTint }]}>
      <Icon name="link-variant" size={20} tone="goldText" />
      <View aria-live="polite" style={styles.words}>
        <AppText kind="small" weight="medium">
          {t('trip.share.on')}
        </AppText>
        {url !== undefined && (
          <AppText kind="caption" tone="quiet" numberOfLines={1} selectable testID="trip-link">
            {url}
          </AppText>
        )}
      </View>
      <PillButton
        kind="link"
        size="small"
        label={t('trip.share.stop')}
        busy={stopping}
        onPress={onStop}
        style={styles.stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, borderRadius: radius.option },
  words: { flex: 1, paddingVertical: space.xs, paddingLeft: space.sm },
  stop: { maxWidth: '55%', paddingHorizontal: space.md },
});

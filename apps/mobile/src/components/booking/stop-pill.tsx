import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { StopMark } from '@/components/common/stop-mark';
import { radius, softShadow, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import type { TripEnd } from '@/stores/trip-draft';

interface Props {
  end: TripEnd;
  address: string;
  /** The accessibility hint. */
  label: string;
  onPress: () => void;
}

/** One end of the trip, floating over the map, to press and change. */
export function StopPill({ end, address, label, onPress }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  return (
    <Card aria-label={label} onPress={onPress} style={styles.pill}>
      <StopMark end={end} />
      <View style={styles.words}>
        <AppText kind="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
          {t(`common.${end}`)}
        </AppText>
        <AppText kind="small" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {format.address(address)}
        </AppText>
      </View>
      <Icon name="pencil-outline" size={20} tone="goldText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...softShadow,
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
});

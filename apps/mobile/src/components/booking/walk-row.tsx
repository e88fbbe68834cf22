import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, space, touchSize } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import type { Walk } from '@/utils/walks';

/** How far the rider walks at one end of the trip. A tap shows that stop from close by. */
export function WalkRow({ walk, onPress }: { walk: Walk; onPress: () => void }): ReactElement {
  const t = useTranslation();
  const distance = useFormat().distance(walk.distanceM);
  return (
    <Touchable
      role="button"
      aria-label={t(`stops.walk.${walk.end}`, { distance })}
      onPress={onPress}
      style={({ pressed }) => [styles.walk, pressed && pressedStyle]}
    >
      <Icon name="walk" size={18} tone={walk.end === 'pickup' ? 'success' : 'danger'} />
      <AppText kind="small" weight="medium" style={styles.text}>
        {t(`stops.walk.${walk.end}`, { distance })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  walk: { flex: 1, minHeight: touchSize, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});

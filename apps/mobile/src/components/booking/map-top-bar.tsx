import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/common/round-button';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';

interface Props {
  onBack?: () => void;
  onHeightChange: (height: number) => void;
  children?: ReactNode;
}

/** What floats at the top of a full-screen map. */
export function MapTopBar({ onBack, onHeightChange, children }: Props): ReactElement {
  const t = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(Math.round(nativeEvent.layout.height))}
      style={[styles.bar, { paddingTop: top + space.md }]}
    >
      {onBack && <RoundButton kind="floating" icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { radius, softShadow, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import { RevealingScrollView } from './revealing-scroll-view';
import { Touchable } from './touchable';

interface Props {
  /** Always shown; dragging it folds the body away. */
  header?: ReactNode;
  /** The body, which scrolls when there is too little room. */
  children?: ReactNode;
  /** Always shown: the main action. */
  footer?: ReactNode;
  /** Round buttons that float above the panel's right corner. */
  floating?: ReactNode;
  /** The most of the screen's height that the panel takes. */
  maxShare?: number;
  /** Called on mount and after each resize settles, so that the map can keep its subject clear of the panel. */
  onHeightChange?: (height: number) => void;
}

const unfolded = 1000;
const settleMs = 120;

/** The rounded panel at the foot of a full-screen map. */
export function MapPanel({
  header,
  children,
  footer,
  floating,
  maxShare = 0.75,
  onHeightChange,
}: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const bottom = useBottomInset();
  const [folded, setFolded] = useState(false);
  const [height, setHeight] = useState(0);
  const bodyLimit = useSharedValue(unfolded);
  const bodyHeight = useSharedValue(0);
  const dragStart = useSharedValue(0);
  // In a browser, a drag that ends on the handle also counts as a click on it.
  const dragged = useSharedValue(false);

  useEffect(() => {
    const timer = setTimeout(() => onHeightChange?.(height), settleMs);
    return () => clearTimeout(timer);
  }, [height, onHeightChange]);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const measured = Math.round(nativeEvent.layout.height);
    // The first height is not debounced, or the map would open with its subject behind the panel.
    if (height === 0) onHeightChange?.(measured);
    setHeight(measured);
  }

  function settle(fold: boolean): void {
    setFolded(fold);
    bodyLimit.set(bodyHeight.get());
    bodyLimit.set(withTiming(fold ? 0 : unfolded, { duration: fold ? 200 : 400 }));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onBegin(() => dragged.set(false))
    .onStart(() => {
      dragged.set(true);
      dragStart.set(bodyHeight.get());
    })
    .onUpdate(({ translationY }) => bodyLimit.set(Math.max(0, dragStart.get() - translationY)))
    .onEnd(({ translationY, velocityY }) => settle(translationY + velocityY * 0.1 > (folded ? -40 : 40)));
  const bodyStyle = useAnimatedStyle(() => ({ maxHeight: bodyLimit.get() }));

  return (
    <View style={styles.layer}>
      <View style={styles.floating}>{floating}</View>
      <View
        testID="map-panel"
        onLayout={measure}
        style={[
          styles.panel,
          {
            backgroundColor: palette.card,
            maxHeight: `${maxShare * 100}%`,
            paddingBottom: bottom + space.xs,
          },
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            {children ? (
              <Touchable
                role="button"
                aria-label={t(folded ? 'common.panel.expand' : 'common.panel.collapse')}
                hitSlop={10}
                onPress={() => (dragged.get() ? dragged.set(false) : settle(!folded))}
                style={styles.handle}
              >
                <View style={[styles.grip, { backgroundColor: palette.outline }]} />
              </Touchable>
            ) : (
              <View style={styles.handle} />
            )}
            {Boolean(header) && <View style={styles.part}>{header}</View>}
          </View>
        </GestureDetector>
        {Boolean(children) && (
          <Animated.View
            aria-hidden={folded}
            onLayout={({ nativeEvent }) => bodyHeight.set(nativeEvent.layout.height)}
            style={[styles.body, bodyStyle]}
          >
            <RevealingScrollView
              tabIndex={folded ? -1 : 0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.part}
            >
              {children}
            </RevealingScrollView>
          </Animated.View>
        )}
        {Boolean(footer) && <View style={styles.part}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  floating: { alignItems: 'flex-end', gap: space.md, padding: space.lg, pointerEvents: 'box-none' },
  panel: { ...softShadow, borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  handle: { height: space.xxl, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: radius.pill, opacity: 0.5 },
  body: { flexShrink: 1, overflow: 'hidden' },
  part: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});

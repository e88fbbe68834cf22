import { type ReactElement, useEffect } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, StyleSheet } from 'react-native';
import { create } from 'zustand';

/** A hasty second tap follows within about 400 ms, and within a thumb's width. */
const shieldMs = 500;
const shieldSize = 96;

const useLastTap = create<{ point: { x: number; y: number } | null }>(() => ({ point: null }));

function raiseShield(event: GestureResponderEvent | undefined): void {
  // A press from a keyboard has no position.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) useLastTap.setState({ point: { x, y } });
}

export interface TouchableProps extends PressableProps {
  /** For a control that is meant to be tapped several times in a row, such as a stepper. */
  repeatable?: boolean;
}

/** A Pressable whose second tap goes nowhere, and so can't land on whatever the first one put in its place. */
export function Touchable({ onPress, repeatable, ...rest }: TouchableProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    if (!repeatable) raiseShield(event);
    onPress?.(event);
  }
  return <Pressable {...rest} onPress={onPress && press} />;
}

/** Covers the spot of the last tap until the taps there stop. The app's root and each Modal need one, on top. */
export function TapShield(): ReactElement | null {
  const point = useLastTap((state) => state.point);
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useLastTap.setState({ point: null }), shieldMs);
    return () => clearTimeout(timer);
  }, [point]);
  if (!point) return null;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="tap-shield"
      onPress={raiseShield}
      style={[styles.shield, { left: point.x - shieldSize / 2, top: point.y - shieldSize / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: shieldSize,
    height: shieldSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

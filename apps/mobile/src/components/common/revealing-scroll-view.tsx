import { createContext, type ReactElement, useContext, useRef, useState, useEffect } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

const SetTarget = createContext<((target: View | null) => void) | undefined>(undefined);

/** Scrolls to its active `ScrollTarget`, no further than needed, when that changes or the room for it does. */
export function RevealingScrollView({
  children,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const { horizontal } = props;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [target, setTarget] = useState<View | null>(null);
  const [room, setRoom] = useState(0);

  useEffect(() => {
    if (!target || !content.current || room === 0) return;
    target.measureLayout(content.current, (left, top, width, height) => {
      const [start, length] = horizontal ? [left, width] : [top, height];
      const margin = Math.min(space.lg, Math.max(0, room - length));
      const to = Math.max(
        0,
        Math.min(Math.max(offset.current, start + length + margin - room), start - margin),
      );
      if (to !== offset.current)
        scroller.current?.scrollTo({ [horizontal ? 'x' : 'y']: to, animated: false });
    });
  }, [target, room, horizontal]);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        offset.current = horizontal ? contentOffset.x : contentOffset.y;
      }}
      onLayout={({ nativeEvent: { layout } }) => setRoom(horizontal ? layout.width : layout.height)}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <SetTarget value={setTarget}>{children}</SetTarget>
      </View>
    </ScrollView>
  );
}

export function ScrollTarget({ active, ...props }: ViewProps & { active: boolean }): ReactElement {
  const setTarget = useContext(SetTarget);
  return <View {...props} ref={active ? setTarget : undefined} collapsable={false} />;
}

import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { radius, softShadow, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/locales/i18n';
import { errorMessage } from '@/utils/error-message';

import { AppText } from './app-text';
import { Icon } from './icon';

const icons = { success: 'check-circle', info: 'information', error: 'alert-circle' } as const;
type Kind = keyof typeof icons;

export function toast(text: string, kind: Kind = 'success'): void {
  Toast.show({ type: kind, text1: text, visibilityTime: kind === 'error' ? 7000 : 3500 });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}

export function toastFailure(error: unknown): void {
  toast(errorMessage(error, t), 'error');
}

/** The height of the banners that push the screen down, the status bar included. */
export const useBannersHeight = create<number>(() => 0);
/** A page's title on two lines, or what floats at the top of a map. */
const headerRoom = 80;

const useFieldCount = create<number>(() => 0);

/** For a text field. While there is one, a toast covers the page's title and not what lies below it. */
export function useKeepToastsOff(): void {
  useEffect(() => {
    useFieldCount.setState((count) => count + 1);
    return () => useFieldCount.setState((count) => count - 1);
  }, []);
}

function Bubble({ kind, text }: { kind: Kind; text?: string }): ReactElement {
  const backgroundColor = usePalette()[kind === 'error' ? 'danger' : 'text'];
  // Not the library's `topOffset`, which stays as it was when the toast appeared, while screens change under it.
  const screenTop = Math.max(useSafeAreaInsets().top, useBannersHeight());
  const marginTop = screenTop + (useFieldCount((count) => count > 0) ? space.xs : headerRoom);
  return (
    <View role="alert" style={[styles.bubble, { backgroundColor, marginTop }]}>
      <Icon name={icons[kind]} size={20} tone="inverse" />
      <AppText kind="small" weight="medium" tone="inverse" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const draw: ToastConfig[string] = ({ type, text1, isVisible }) =>
  isVisible && <Bubble kind={type as Kind} text={text1} />;
const config: ToastConfig = { success: draw, info: draw, error: draw };

export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={0} />;
}

const styles = StyleSheet.create({
  bubble: {
    ...softShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnWidth, radius, space } from '@/constants/theme';
import { useBrowserBack } from '@/hooks/use-browser-back';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './app-text';
import { RoundButton } from './round-button';
import { TapShield, Touchable } from './touchable';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

export function ModalSheet({ title, onClose, children, footer }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  useBrowserBack(1, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.scrim }]}>
          <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {
                backgroundColor: palette.page,
                borderColor: palette.hairline,
                paddingBottom: bottom + space.lg,
              },
            ]}
          >
            <View style={styles.header}>
              <AppText kind="title" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
                {title}
              </AppText>
              <RoundButton kind="bare" icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  // A browser's focus trap starts here, and would draw its ring around the whole screen.
  outside: { flexGrow: 1, minHeight: 64, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: columnWidth,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.sm,
    paddingTop: space.lg,
    paddingLeft: space.lg,
  },
  title: { flex: 1, paddingTop: 6 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: 2 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
});

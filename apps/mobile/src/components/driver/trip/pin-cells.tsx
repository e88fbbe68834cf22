import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField, useBlurOnFulfill } from 'react-native-confirmation-code-field';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

export const pinLength = 4;

interface Props {
  value: string;
  onChange: (pin: string) => void;
  wrong: boolean;
  locked: boolean;
  busy: boolean;
}

export function PinCells({ value, onChange, wrong, locked, busy }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  // The keypad closes after the fourth digit, to uncover Start.
  const input = useBlurOnFulfill({ value, cellCount: pinLength });
  const restingEdge = wrong ? palette.danger : palette.outline;
  return (
    <CodeField
      ref={input}
      aria-label={t('driver.pin.label')}
      value={value}
      onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, pinLength))}
      cellCount={pinLength}
      // Room for a pasted PIN with spaces in it.
      maxLength={pinLength * 3}
      editable={!locked && !busy}
      inputMode="numeric"
      autoComplete="off"
      rootStyle={styles.cells}
      textInputStyle={styles.input}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            { backgroundColor: palette.page, borderColor: locked ? palette.hairline : restingEdge },
            isFocused && { backgroundColor: palette.goldTint, borderColor: palette.goldText, borderWidth: 2 },
          ]}
        >
          {locked ? (
            <Icon name="lock-outline" tone="quiet" />
          ) : (
            <AppText kind="display" maxFontSizeMultiplier={1.2}>
              {symbol}
            </AppText>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.sm },
  // The cells draw the digits; the input over them only takes the typing.
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.option,
  },
});

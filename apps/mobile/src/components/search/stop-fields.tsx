import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { RoundButton } from '@/components/common/round-button';
import { StopMark } from '@/components/common/stop-mark';
import { useKeepToastsOff } from '@/components/common/toasts';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, space, touchSize, fontFamilies, typeScale } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import type { TripEnd } from '@/stores/trip-draft';
import { splitAddress } from '@/utils/addresses';

interface Props {
  addresses: Record<TripEnd, string | undefined>;
  editing: TripEnd;
  /** Null until the rider types, while the field still shows its address. */
  typed: string | null;
  onEdit: (end: TripEnd) => void;
  onType: (text: string) => void;
  onSwap?: () => void;
}

interface FieldProps extends Omit<Props, 'onSwap'> {
  end: TripEnd;
}

function StopField({ end, addresses, editing, typed, onEdit, onType }: FieldProps): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  useKeepToastsOff();
  const active = editing === end;
  const onShow = useIsFocused();
  const value = (active ? typed : null) ?? splitAddress(addresses[end] ?? '').name;
  useEffect(() => {
    if (active && onShow) input.current?.focus();
  }, [active, onShow]);
  return (
    <View style={[styles.field, active && { backgroundColor: palette.goldTint }]}>
      <StopMark end={end} />
      <TextInput
        ref={input}
        aria-label={t(`common.${end}`)}
        placeholder={t(`booking.search.${end}Hint`)}
        placeholderTextColor={palette.quiet}
        selectionColor={palette.gold}
        value={value}
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        onFocus={() => onEdit(end)}
        onChangeText={(text) => {
          onEdit(end);
          onType(text);
        }}
        style={[styles.input, { color: palette.text }]}
      />
      {active && value !== '' && (
        <Touchable
          role="button"
          aria-label={t('booking.search.clear')}
          onPress={() => {
            onType('');
            input.current?.focus();
          }}
          style={({ pressed }) => [styles.clear, pressed && pressedStyle]}
        >
          <Icon name="close-circle" size={20} tone="quiet" />
        </Touchable>
      )}
    </View>
  );
}

/** Pickup and drop-off in one outlined card, joined by a line. */
export function StopFields({ onSwap, ...fields }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.card, borderColor: palette.outline }]}>
      <View style={styles.fields}>
        <StopField end="pickup" {...fields} />
        <StopField end="dropoff" {...fields} />
        <View style={[styles.joint, { backgroundColor: palette.outline }]} />
      </View>
      <RoundButton
        kind="bare"
        icon="swap-vertical"
        label={t('booking.search.swap')}
        disabled={!onSwap}
        onPress={onSwap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  fields: { flex: 1 },
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: typeScale.body.fontSize,
    fontFamily: fontFamilies.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: {
    width: touchSize,
    height: touchSize,
    marginLeft: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  joint: {
    position: 'absolute',
    left: space.lg + 5,
    top: '50%',
    width: 2,
    height: 24,
    marginTop: -12,
    borderRadius: 1,
    opacity: 0.5,
    pointerEvents: 'none',
  },
});

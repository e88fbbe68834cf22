import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { radius, space, fontFamilies } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useKeepToastsOff } from './toasts';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a lone field whose purpose is plain, such as a message's. */
  labelAsPlaceholder?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelAsPlaceholder,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: FieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  useKeepToastsOff();
  const idleBorder = focused ? palette.goldText : palette.outline;
  const edge = error ? palette.danger : idleBorder;
  return (
    <View style={styles.field}>
      {!labelAsPlaceholder && (
        <AppText kind="small" weight="medium" style={styles.note}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: palette.card, borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {icon && <Icon name={icon} size={20} tone="quiet" />}
        <TextInput
          aria-label={label}
          placeholder={labelAsPlaceholder ? label : undefined}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.quiet}
          selectionColor={palette.gold}
          style={[styles.input, { color: palette.text }, rest.multiline && styles.lines]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
        {trailing}
      </View>
      {Boolean(error ?? hint) && (
        <AppText
          key={error}
          kind="small"
          tone={error ? 'danger' : 'quiet'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  note: { paddingHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: space.md,
    fontSize: 16,
    fontFamily: fontFamilies.regular,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 120, textAlignVertical: 'top' },
});

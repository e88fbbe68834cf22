import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pressedStyle, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface Props {
  label: string;
  value: number;
  onChange: (stars: number) => void;
  disabled?: boolean;
}

export function StarPicker({ label, value, onChange, disabled }: Props): ReactElement {
  const t = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {[1, 2, 3, 4, 5].map((count) => (
        <Touchable
          repeatable
          key={count}
          role="radio"
          aria-label={t('common.stars', { count })}
          aria-checked={count === value}
          disabled={disabled}
          onPress={() => onChange(count)}
          style={({ pressed }) => [styles.star, pressed && pressedStyle]}
        >
          <Icon
            name={count <= value ? 'star' : 'star-outline'}
            size={40}
            tone={count <= value ? 'gold' : 'outline'}
          />
        </Touchable>
      ))}
    </View>
  );
}

/** A person's average, or "New" while nobody has rated them. */
export function StarAverage({ rating }: { rating: number | null }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const shown = rating === null ? t('common.newUser') : format.decimal(rating);
  return (
    <View
      accessible
      role="img"
      aria-label={rating === null ? shown : t('common.rated', { rating: shown })}
      style={styles.average}
    >
      <Icon name="star" size={16} tone="gold" />
      <AppText kind="small" weight="medium">
        {shown}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: space.xs },
  average: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

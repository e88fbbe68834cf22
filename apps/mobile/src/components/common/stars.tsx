import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { pressedLook, space } from '@/constants/look';
import { useFormat } from '@/hooks/use-format';
import { useWords } from '@/hooks/use-words';

import { Copy } from './copy';
import { Icon } from './icon';

interface Props {
  label: string;
  value: number;
  onChange: (stars: number) => void;
  disabled?: boolean;
}

export function StarPicker({ label, value, onChange, disabled }: Props): ReactElement {
  const t = useWords();
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {[1, 2, 3, 4, 5].map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-label={t('common.stars', { count })}
          aria-checked={count === value}
          disabled={disabled}
          onPress={() => onChange(count)}
          style={({ pressed }) => [styles.star, pressed && pressedLook]}
        >
          <Icon
            name={count <= value ? 'star' : 'star-outline'}
            size={40}
            tone={count <= value ? 'gold' : 'outline'}
          />
        </Pressable>
      ))}
    </View>
  );
}

/** A person's average, or "New" while nobody has rated them. */
export function StarAverage({ rating }: { rating: number | null }): ReactElement {
  const t = useWords();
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
      <Copy kind="small" weight="medium">
        {shown}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: space.xs },
  average: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

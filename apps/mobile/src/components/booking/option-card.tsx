import { NO_SURGE_BP, type QuotedOption } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tag } from '@/components/common/tag';
import { Touchable } from '@/components/common/touchable';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { pressedStyle, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { usePalette } from '@/hooks/use-palette';
import { useServerNow } from '@/hooks/use-server-now';
import { useTranslation } from '@/hooks/use-translation';
import type { OptionTag } from '@/utils/option-tags';

interface Props {
  option: QuotedOption;
  currency: string;
  tags: OptionTag[];
  selected: boolean;
  /** Half as wide, to stand in a row. */
  compact: boolean;
  onPress: () => void;
}

export function OptionCard({ option, currency, tags, selected, compact, onPress }: Props): ReactElement {
  const { optionId, vehicleType, drawing, seats, pickupEtaS, durationS, fare, surgeBp } = option;
  const t = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const now = useServerNow(15_000);
  const tile = useWindowDimensions().width < 360 ? 48 : 64;
  const text = useOptionText();
  const name = text.name(optionId, option);
  const description = text.description(option);
  const price = format.money(fare.total, currency);
  const times =
    pickupEtaS === null
      ? [t('booking.options.noDriver'), t('booking.options.tripTime', { time: format.duration(durationS) })]
      : [
          t('booking.options.pickupIn', { time: format.duration(pickupEtaS) }),
          t('booking.options.arriveAt', { time: format.clock(now + (pickupEtaS + durationS) * 1000) }),
        ];
  const tagLabels = tags.map((tag) => t(`booking.options.${tag}`));
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={[
        name,
        price,
        t('booking.options.seats', { count: seats }),
        ...times,
        ...tagLabels,
        description,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        compact && styles.half,
        selected
          ? { borderColor: palette.gold, backgroundColor: palette.goldTint }
          : { borderColor: palette.hairline },
        pressed && pressedStyle,
      ]}
    >
      {!compact && (
        <View
          style={[
            styles.tile,
            { width: tile, backgroundColor: selected ? palette.card : palette.page },
            pickupEtaS === null && styles.away,
          ]}
        >
          <VehicleSideView vehicleType={vehicleType} drawing={drawing} width={tile - space.sm} />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.row}>
          <AppText kind="heading" weight="semibold" style={styles.name}>
            {name}
          </AppText>
          <View style={styles.seats}>
            <Icon name="account" size={16} tone="quiet" />
            <AppText kind="small" tone="quiet">
              {seats}
            </AppText>
          </View>
          <View style={[styles.price, compact && styles.ownLine]}>
            {surgeBp > NO_SURGE_BP && <Icon name="trending-up" size={18} tone="goldText" />}
            <AppText kind="heading" weight="semibold">
              {price}
            </AppText>
            {compact && (
              <View style={[styles.drawing, pickupEtaS === null && styles.away]}>
                <VehicleSideView vehicleType={vehicleType} drawing={drawing} width={36} />
              </View>
            )}
          </View>
        </View>
        <AppText kind={compact ? 'caption' : 'small'} tone="quiet">
          {compact ? times[0] : times.join(' · ')}
        </AppText>
        {!compact && selected && description !== '' && <AppText kind="small">{description}</AppText>}
      </View>
      {tagLabels.length > 0 && (
        <View style={[styles.tag, compact && styles.tagOfHalf, { backgroundColor: palette.card }]}>
          <Tag label={tagLabels.join(' · ')} tone={tags[0].startsWith('cheap') ? 'success' : 'goldText'} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderWidth: 1.5,
    borderRadius: radius.option,
  },
  half: { flex: 1, paddingLeft: space.md, paddingRight: space.sm },
  tile: { height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  away: { opacity: 0.5 },
  words: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexShrink: 1 },
  seats: { flexDirection: 'row', alignItems: 'center' },
  price: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto' },
  ownLine: { width: '100%' },
  drawing: { marginLeft: 'auto' },
  // Overlaps the card's top edge, to save a line on a narrow phone. It grows upwards with the text size.
  tag: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -10,
    right: space.md,
    borderRadius: radius.pill,
  },
  tagOfHalf: { right: space.xs },
});

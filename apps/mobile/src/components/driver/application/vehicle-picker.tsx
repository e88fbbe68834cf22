import { standardOptions, vehicleTypes } from '@ride/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { pressedStyle, radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import type { DetailsControl } from './use-application-form';

export function VehiclePicker({ control }: { control: DetailsControl }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'vehicleType' });
  const resting = { backgroundColor: palette.card, borderColor: error ? palette.danger : palette.hairline };
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('driver.apply.vehicleType')} style={styles.row}>
        {vehicleTypes.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`common.vehicle.${type}`)}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={({ pressed }) => [
              styles.option,
              type === value ? { backgroundColor: palette.goldTint, borderColor: palette.gold } : resting,
              pressed && pressedStyle,
            ]}
          >
            <VehicleSideView vehicleType={type} width={100} />
            <AppText kind="heading">{t(`common.vehicle.${type}`)}</AppText>
            <AppText kind="small" tone="quiet" centered>
              {t('driver.apply.seats', { count: standardOptions[type].seats })}
            </AppText>
            {type === value && (
              <View style={styles.tick}>
                <Icon name="check-circle" size={20} tone="goldText" />
              </View>
            )}
          </Touchable>
        ))}
      </View>
      {error && (
        <AppText kind="small" tone="danger" role="alert" style={styles.error}>
          {t('driver.apply.chooseVehicle')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.md },
  option: { flex: 1, alignItems: 'center', padding: space.md, borderWidth: 2, borderRadius: radius.option },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
  error: { paddingHorizontal: space.xs },
});

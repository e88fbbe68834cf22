import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/common/form-field';
import { Notice } from '@/components/common/notice';
import { DocumentDrawing } from '@/components/svg/document-drawing';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';

import { ColourPicker } from '../colour-picker';
import type { DetailsControl } from './use-application-form';
import { VehiclePicker } from './vehicle-picker';

interface Props {
  control: DetailsControl;
  onDone: () => void;
}

const codeInput = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  returnKeyType: 'next',
} as const;

export function VehicleStep({ control, onDone }: Props): ReactElement {
  const t = useTranslation();
  const vehicleType = useWatch({ control, name: 'vehicleType' });
  const { field: colour, fieldState } = useController({ control, name: 'colour' });
  return (
    <>
      <VehiclePicker control={control} />
      <FormField
        control={control}
        name="make"
        label={t('driver.apply.make')}
        hint={t(`driver.apply.makeHint.${vehicleType ?? 'car'}`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="plate"
        label={t('driver.apply.plate')}
        hint={t('driver.apply.plateHint')}
        onSubmitEditing={() => colour.value && onDone()}
        {...codeInput}
      />
      <ColourPicker value={colour.value} onChange={colour.onChange} isMissing={fieldState.invalid} />
    </>
  );
}

export function LicenceStep({ control, onDone }: Props): ReactElement {
  const t = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="licenceNo"
        label={t('driver.apply.licenceNo')}
        hint={t('driver.apply.licenceHint')}
        onSubmitEditing={onDone}
        {...codeInput}
      />
      <View style={styles.drawing}>
        <DocumentDrawing kind="licence" width={220} />
      </View>
      <Notice icon="content-save-outline" text={t('driver.apply.draftKept')} />
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', paddingVertical: space.sm },
});

import { photoKinds } from '@ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Hairline } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { RoundButton } from '@/components/common/round-button';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/look';
import { useWords } from '@/hooks/use-words';
import type { ApplicationDraft, ApplicationStep, TypedDetails } from '@/stores/application-draft';

import { PhotoPreview } from './photo-preview';

interface Props {
  details: TypedDetails;
  photos: ApplicationDraft['photos'];
  /** Given while the application can still be changed. */
  onEdit?: (step: ApplicationStep) => void;
}

export function ApplicationSummary({ details, photos, onEdit }: Props): ReactElement {
  const t = useWords();
  const { vehicleType, make, plate, licenceNo } = details;
  return (
    <Card>
      <Part step="vehicle" onEdit={onEdit}>
        <View style={styles.row}>
          {vehicleType && <VehicleSideView vehicleType={vehicleType} width={72} />}
          <View style={styles.fill}>
            <Copy weight="medium">{make}</Copy>
            <Copy kind="small" tone="quiet">
              {[vehicleType && t(`common.vehicle.${vehicleType}`), plate.trim().toUpperCase()]
                .filter(Boolean)
                .join(' · ')}
            </Copy>
          </View>
        </View>
      </Part>
      <Hairline />
      <Part step="licence" onEdit={onEdit}>
        <Copy weight="medium">{licenceNo}</Copy>
      </Part>
      <Hairline />
      <Part step="photos" onEdit={onEdit}>
        <View style={styles.photos}>
          {photoKinds.map((kind) => (
            <PhotoPreview key={kind} kind={kind} photo={photos[kind]} width={64} />
          ))}
        </View>
      </Part>
    </Card>
  );
}

function Part({
  step,
  onEdit,
  children,
}: Pick<Props, 'onEdit'> & { step: ApplicationStep; children: ReactNode }): ReactElement {
  const t = useWords();
  const part = t(`driver.apply.steps.${step}.name`);
  return (
    <View style={styles.part}>
      <View style={[styles.fill, styles.stack]}>
        <Copy kind="small" tone="quiet">
          {part}
        </Copy>
        {children}
      </View>
      {onEdit && (
        <RoundButton
          kind="bare"
          icon="pencil-outline"
          label={t('driver.apply.editPart', { part })}
          onPress={() => onEdit(step)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fill: { flex: 1 },
  stack: { gap: space.xs },
});

import { type DriverProfile, photoKinds } from '@ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card, Divider } from '@/components/common/card';
import { RoundButton } from '@/components/common/round-button';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import type { ApplicationDraft, ApplicationStep, TypedDetails } from '@/stores/application-draft';

import { PhotoPreview } from './photo-preview';

interface Props {
  details: TypedDetails | DriverProfile;
  photos: ApplicationDraft['photos'];
  /** Given while the application can still be changed. */
  onEdit?: (step: ApplicationStep) => void;
}

export function ApplicationSummary({ details, photos, onEdit }: Props): ReactElement {
  const t = useTranslation();
  const { vehicleType, make, colour, plate, licenceNo } = details;
  return (
    <Card>
      <Part step="vehicle" onEdit={onEdit}>
        <View style={styles.row}>
          {vehicleType && <VehicleSideView vehicleType={vehicleType} width={72} />}
          <View style={styles.fill}>
            <AppText weight="medium">{make}</AppText>
            <AppText kind="small" tone="quiet">
              {[
                vehicleType && t(`common.vehicle.${vehicleType}`),
                colour && t(`pickup.colour.names.${colour}`),
                plate.trim().toUpperCase(),
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
        </View>
      </Part>
      <Divider />
      <Part step="licence" onEdit={onEdit}>
        <AppText weight="medium">{licenceNo}</AppText>
      </Part>
      <Divider />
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
  const t = useTranslation();
  const part = t(`driver.apply.steps.${step}.name`);
  return (
    <View style={styles.part}>
      <View style={[styles.fill, styles.stack]}>
        <AppText kind="small" tone="quiet">
          {part}
        </AppText>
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

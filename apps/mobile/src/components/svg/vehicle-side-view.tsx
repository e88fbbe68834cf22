import { type Drawing, standardOptions, type VehicleType } from '@ride/contract';
import type { ComponentType, ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Motorbike, Scooter } from './bike-drawings';
import { Premium, Saloon, Van } from './car-drawings';

const drawings: Record<Drawing, ComponentType> = {
  motorbike: Motorbike,
  scooter: Scooter,
  saloon: Saloon,
  premium: Premium,
  van: Van,
};

interface Props {
  vehicleType: VehicleType;
  /** The standard option's, unless given. */
  drawing?: Drawing;
  width?: number;
}

export function VehicleSideView({ vehicleType, drawing, width = 80 }: Props): ReactElement {
  // A newer server may name a drawing that this app lacks.
  const Vehicle = (drawing && drawings[drawing]) ?? drawings[standardOptions[vehicleType].drawing];
  return (
    <Svg width={width} height={width * 0.6} viewBox="0 0 100 60" aria-hidden>
      <Vehicle />
    </Svg>
  );
}

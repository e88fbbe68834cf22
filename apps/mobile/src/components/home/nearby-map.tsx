import type { LatLng } from '@ride/contract';
import type { ReactElement } from 'react';

import { CityMap } from '@/components/map/city-map';
import type { CityMapProps } from '@/components/map/map-props';
import { useNearby } from '@/hooks/use-nearby';

/** Fetches the drivers itself, so that their moves don't render the whole screen. */
export function NearbyMap({ around, ...map }: CityMapProps & { around: LatLng }): ReactElement {
  return <CityMap {...map} nearby={useNearby(around)} />;
}

import type { ReactElement } from 'react';

import { CityMap } from '@/components/map/city-map';
import type { CityMapProps } from '@/components/map/map-props';
import { usePosition } from '@/stores/position';

/** Until the trip starts it also shows the rider, who may have to walk to the pickup. A fix redraws nothing else. */
export function TripMap(props: CityMapProps): ReactElement {
  const fix = usePosition((state) => (props.pickup ? state.fix : null));
  return <CityMap {...props} ownPosition={fix} />;
}

import { decodeLine, type LatLng } from '@ride/contract';
import { memo, type ReactElement, useMemo } from 'react';

import { usePalette } from '@/hooks/use-palette';

import type { MapLine } from './map-props';
import { MapStroke } from './map-stroke';

const WIDTH = 5;

export const RouteStroke = memo(function RouteStroke({
  points,
}: {
  points: readonly LatLng[];
}): ReactElement {
  const { gold, routeEdge } = usePalette();
  return (
    <>
      <MapStroke points={points} colour={routeEdge} width={WIDTH + 2} isEdge />
      <MapStroke points={points} colour={gold} width={WIDTH} />
    </>
  );
});

export const StillLine = memo(function StillLine({ polyline, quiet }: MapLine): ReactElement {
  const { outline } = usePalette();
  const points = useMemo(() => decodeLine(polyline), [polyline]);
  return quiet ? (
    <MapStroke points={points} colour={outline} width={WIDTH - 1} isEdge />
  ) : (
    <RouteStroke points={points} />
  );
});

import type { ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

import { toCoordinate } from './google-map';
import type { StrokeProps } from './surface-props';

export function MapStroke({ points, colour, width, isEdge, isDotted }: StrokeProps): ReactElement | null {
  if (points.length < 2) return null;
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={colour}
      strokeWidth={width}
      lineCap="round"
      lineDashPattern={isDotted ? [1, 2 * width] : undefined}
      lineJoin="round"
      zIndex={isEdge ? 0 : 1}
    />
  );
}

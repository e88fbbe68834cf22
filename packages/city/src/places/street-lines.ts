import { MeasuredLine, type LatLng } from '@ride/contract';
import type { Entry } from './directory';

/** The point of a street that is nearest to another. A street that is known only by its houses has none. */
export function ontoStreet({ lines = [] }: Entry, point: LatLng): LatLng {
  let nearest = { point, offM: Infinity };
  for (const encoded of lines) {
    const line = MeasuredLine.fromPolyline(encoded);
    const { alongM, offM } = line.locate(point);
    if (offM < nearest.offM) nearest = { point: line.pointAt(alongM), offM };
  }
  return nearest.point;
}

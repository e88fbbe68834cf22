import type { LatLng, MapDot } from '@ride/contract';

/** The squares along each side of a crowded map, which so never has more than 256 dots of a kind. */
const SQUARES = 16;

type Located = LatLng & { id: string };

/** To about a metre. */
const rounded = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

function stripOf(points: Located[], axis: keyof LatLng): (degrees: number) => number {
  let [least, most] = [Infinity, -Infinity];
  for (const point of points) {
    least = Math.min(least, point[axis]);
    most = Math.max(most, point[axis]);
  }
  const width = (most - least) / SQUARES || 1;
  return (degrees) => Math.min(SQUARES - 1, Math.floor((degrees - least) / width));
}

/** A dot for each, or for each square once there are more of them than squares. */
export function toDots(points: Located[]): MapDot[] {
  const isCrowded = points.length > SQUARES ** 2;
  const [rowOf, columnOf] = [stripOf(points, 'lat'), stripOf(points, 'lng')];
  const sums = new Map<number, MapDot>();
  points.forEach(({ id, lat, lng }, index) => {
    const square = isCrowded ? rowOf(lat) * SQUARES + columnOf(lng) : index;
    const sum = sums.get(square);
    if (!sum) return void sums.set(square, { id, lat, lng, count: 1 });
    sum.id = null;
    sum.lat += lat;
    sum.lng += lng;
    sum.count++;
  });
  return Array.from(sums.values(), ({ id, lat, lng, count }) => ({
    id,
    lat: rounded(lat / count),
    lng: rounded(lng / count),
    count,
  }));
}

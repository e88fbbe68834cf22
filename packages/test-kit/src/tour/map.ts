import { limits, MeasuredLine } from '@ride/contract';
import { tileAt } from '../../../city/src/tiles';
import { tripOf } from './ride-scene';
import type { Tour, TourUser } from './tour';

export async function tourMap(tour: Tour, user: TourUser): Promise<void> {
  const { centre } = await user.call('getCity', {});
  const { pickup, dropoff } = tripOf(tour);
  await user.call('namePoint', centre);

  const pasted = [pickup, dropoff].map(({ address }) => `${address}, ${tour.city.info.name}, `).join('');
  const length = (limits.queryLength / 10) * tour.scale;
  await user.call('searchPlaces', { ...centre, query: pasted.repeat(10).slice(0, length) }, 'query length*');
  await user.call('searchPlaces', { ...centre, query: 's' }, 'one letter');
  await user.call('searchPlaces', { ...centre, query: 'a b c d e f g h i k l m p s' }, 'many initials');

  const line = MeasuredLine.fromPolyline(tour.city.route('car', pickup, dropoff).polyline());
  const stretchEnd = line.pointAt(Math.min(line.lengthM, 0.8 * limits.closureLengthM));
  const closure = { closureId: 'works', points: [pickup, stretchEnd].map(({ lat, lng }) => ({ lat, lng })) };
  await user.call('findStretch', closure);
  await user.call('closeStreet', { closureId: closure.closureId, points: closure.points.slice(0, 1) });
  await user.call('listClosures', {});
  await user.call('reopenStreet', closure);

  for (const zoom of [10, 12, 14]) {
    const path = `/v1/tiles/${zoom}/${tileAt(centre.lng, centre.lat, zoom).join('/')}.pbf`;
    await tour.fetch(`getTile: zoom ${zoom}`, path);
    await tour.fetch(`getTile: zoom ${zoom}, not gzipped`, path, {
      headers: { 'accept-encoding': 'identity' },
    });
  }
}

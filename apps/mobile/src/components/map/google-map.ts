import type { MapColours } from '@ride/client/palette';
import type { LatLng } from '@ride/contract';
import type { Camera, LatLng as Coordinate, MapStyleElement } from 'react-native-maps';

import type { Viewpoint } from './surface-props';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

/** Google's tiles are half the size of MapLibre's, so the same view is one zoom higher. */
export function toCamera({ centre, zoom }: Viewpoint): Camera {
  return { center: toCoordinate(centre), zoom: zoom + 1, heading: 0, pitch: 0 };
}

export function googleStyle(colours: MapColours): MapStyleElement[] {
  const painted = [
    ['all', 'geometry', colours.ground],
    ['all', 'labels.text.fill', colours.quietText],
    ['all', 'labels.text.stroke', colours.ground],
    ['administrative.locality', 'labels.text.fill', colours.text],
    ['landscape.man_made', 'geometry.fill', colours.built],
    ['landscape.man_made', 'geometry.stroke', colours.buildingEdge],
    ['poi.park', 'geometry', colours.park],
    ['poi.park', 'labels.text.fill', colours.parkText],
    ['road', 'geometry.fill', colours.street],
    ['road', 'geometry.stroke', colours.streetEdge],
    ['road.highway', 'geometry.fill', colours.mainRoad],
    ['road.highway', 'geometry.stroke', colours.mainRoadEdge],
    ['transit.line', 'geometry', colours.rail],
    ['water', 'geometry', colours.water],
    ['water', 'labels.text.fill', colours.waterText],
  ];
  return [
    ...painted.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}

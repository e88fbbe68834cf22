import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect, useId } from 'react';

import { useLoadedMap } from './maplibre-context';
import type { StrokeProps } from './surface-props';

export function MapStroke({ points, colour, width, isEdge, isDotted }: StrokeProps): null {
  const { map, isRemoved } = useLoadedMap();
  const id = `${isEdge ? 'edge' : 'stroke'}:${useId()}`;

  useEffect(() => {
    const lowestStroke = map.getLayersOrder().find((layer) => layer.startsWith('stroke:'));
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer(
      {
        id,
        type: 'line',
        source: id,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colour, 'line-width': width, ...(isDotted && { 'line-dasharray': [0, 2] }) },
      },
      lowestStroke,
    );
    return () => {
      if (!isRemoved()) map.removeLayer(id).removeSource(id);
    };
  }, [map, isRemoved, id, colour, width, isDotted]);

  useEffect(() => {
    const coordinates = points.length > 1 ? [points.map(({ lat, lng }) => [lng, lat])] : [];
    map.getSource<GeoJSONSource>(id)?.setData({ type: 'MultiLineString', coordinates });
  }, [map, id, colour, width, points]);

  return null;
}

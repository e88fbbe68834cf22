import { type ReactElement, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useLoadedMap } from './maplibre-context';
import type { MarkerProps } from './surface-props';

export function MapMarker({ at, heading = 0, standing, layer, testID, children }: MarkerProps): ReactElement {
  const { map, Marker } = useLoadedMap();
  const { lat, lng } = at;
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.zIndex = String(layer);
    // MapLibre would announce each marker as a button. The panel says in words what the markers show.
    element.setAttribute('aria-hidden', 'true');
    return new Marker({ element, anchor: standing ? 'bottom' : 'center', subpixelPositioning: true });
  });

  useLayoutEffect(() => {
    marker.setLngLat({ lat, lng }).setRotation(heading);
  }, [marker, lat, lng, heading]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(
    <div data-testid={testID} data-lat={lat} data-lng={lng} data-heading={heading} style={content}>
      {children}
    </div>,
    marker.getElement(),
  );
}

const content = { display: 'flex' };

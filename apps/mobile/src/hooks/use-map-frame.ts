import { useState } from 'react';

import type { MapPadding } from '@/components/map/map-props';

export interface MapFrame {
  /** Changing the key reapplies the camera. */
  cameraKey: number;
  panned: boolean;
  onUserPan: () => void;
  recentre: () => void;
  padding: MapPadding;
  onTopHeight: (height: number) => void;
  onPanelHeight: (height: number) => void;
}

/** What every map screen tracks: how much of the map is covered, and whether the user has moved it. */
export function useMapFrame(): MapFrame {
  const [cameraKey, setCameraKey] = useState(0);
  const [panned, setPanned] = useState(false);
  const [top, onTopHeight] = useState(0);
  const [bottom, onPanelHeight] = useState(0);
  return {
    cameraKey,
    panned,
    onUserPan: () => setPanned(true),
    recentre() {
      setPanned(false);
      setCameraKey(cameraKey + 1);
    },
    padding: { top, bottom },
    onTopHeight,
    onPanelHeight,
  };
}

import type { Network } from '../network/network';
import type { TurnGraph } from '../network/turn-graph';
import type { RoadData } from '../roads';
import type { Hierarchy } from '../routing/hierarchy';

type Format1Vehicle = { graph: Omit<TurnGraph, 'timedRules'>; hierarchy: Hierarchy };

export interface Format1Roads {
  network: Omit<Network, 'noStopping' | 'roadNames' | 'names'>;
  car: Format1Vehicle;
  bike: Format1Vehicle;
}

/** Format 1 kept no tags of its roads, so all have no name, allow stops, and are the same at every hour. */
export function migrateRoads({ network, car, bike }: Format1Roads): RoadData {
  const roadCount = network.firstPoint.length - 1;
  const untimed = ({ graph, hierarchy }: Format1Vehicle): RoadData['car'] => ({
    graph: { ...graph, timedRules: [] },
    hierarchy,
  });
  return {
    network: {
      ...network,
      noStopping: new Uint8Array(roadCount),
      roadNames: new Int32Array(roadCount),
      names: [''],
    },
    car: untimed(car),
    bike: untimed(bike),
  };
}

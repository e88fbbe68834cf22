import type { Generated } from 'kysely';

/** As private as pings, and deleted sooner. */
interface DriveSampleTable {
  id: Generated<number>;
  riderId: string;
  driverId: string;
  endedAt: number;
  /** It is part of the settled speeds, and is kept only while it tells of the traffic now. */
  settled: boolean;
  /** A `DriveSample`, as JSON. */
  sample: string;
}

/** `settled` has learned whole batches. `current` is that and the batch still filling, and is what quotes use. */
export type SpeedsName = 'settled' | 'current';

/** The table has one row. */
export interface TrafficRow {
  id: number;
  /** Whichever server moves this on takes the turn. */
  nextTurnAt: number;
  /** Drives that ended with this ride event or before it have been sampled. */
  lastEventId: number;
  speedsVersion: number;
  learnedAt: number;
  /** Tells whether the filling batch has changed since it was last learned. */
  learnedBatch: string;
  /** Of the speeds last taken in from the city's folder. */
  folderHash: string;
  slowdown: number;
  slowdownAt: number;
}

export interface TrafficTables {
  drive_samples: DriveSampleTable;
  speed_models: { name: SpeedsName; bytes: Buffer };
  traffic: TrafficRow;
}

import type { SpeedLearning } from '../city';
import { finishSteps } from '../finish-steps';
import type { Drive, DriverSample, Unusable } from './drive';
import { BATCH_SIZE } from './learn-speeds';
import type { SpeedModel } from './speed-model';

/** Learns from any number of past drives, on top of what the city knows, and holds only one batch of them. */
export class SpeedLearner {
  private speeds: SpeedModel;
  private batch: DriverSample[] = [];

  constructor(private readonly city: SpeedLearning) {
    this.speeds = city.speeds;
  }

  /** A drive without a driver counts as another driver's. Returns the reason if it can't be used. */
  add(drive: Drive, driver?: string): Unusable | undefined {
    const sample = finishSteps(this.city.sampleDrive(drive));
    if (typeof sample === 'string') return sample;
    this.batch.push({ ...sample, driver: driver === undefined ? `${this.batch.length}` : `named ${driver}` });
    if (this.batch.length === BATCH_SIZE) {
      this.speeds = this.learned();
      this.batch = [];
    }
    return undefined;
  }

  /** From all that has been added so far. */
  learned(): SpeedModel {
    return finishSteps(this.city.learnSpeeds(this.speeds, this.batch));
  }
}

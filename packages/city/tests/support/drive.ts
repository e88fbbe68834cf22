import { MeasuredLine, shifted, type LatLng } from '@ride/contract';
import type { TrackPing } from '../../src';
import { seededRandom } from './random';

const PING_EVERY_S = 3;

/** Pings along a line, with noise that drifts as a phone's does. */
export function drive(
  points: LatLng[],
  { seed = 1, noiseM = 5, stopS = 0, memory = 0.8, speedMps = 9 } = {},
) {
  const random = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const drift = (error: number) => memory * error + Math.sqrt(1 - memory ** 2) * noiseM * normal();
  const line = new MeasuredLine(points);
  const stopAtM = line.lengthM * (0.2 + 0.6 * random());
  const pings: TrackPing[] = [];
  let [north, east, stoppedS] = [noiseM * normal(), noiseM * normal(), 0];
  for (let alongM = 0, t = 0; ; t += PING_EVERY_S) {
    [north, east] = [drift(north), drift(east)];
    pings.push({ t, ...shifted(line.pointAt(alongM), north, east), accuracyM: Math.round(1.5 * noiseM) });
    if (alongM >= line.lengthM) return { pings, drivenM: line.lengthM };
    if (alongM >= stopAtM && stoppedS < stopS) stoppedS += PING_EVERY_S;
    else alongM += speedMps * PING_EVERY_S * (0.6 + 0.8 * random());
  }
}

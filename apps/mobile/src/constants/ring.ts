import { timing } from '@ride/contract';

const BUZZ_MS = 900;
const PAUSE_MS = 1100;

/** On, off, on, off… in time with assets/ring.wav, for as long as an offer lasts. */
export const ringVibration: number[] = Array.from({ length: timing.offerMs / (BUZZ_MS + PAUSE_MS) }).flatMap(
  () => [BUZZ_MS, PAUSE_MS],
);

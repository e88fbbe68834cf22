// Writes the sound of a ride request: two rising notes, twice, every 2 s, for the 20 s of an offer.
// Notifications on iOS take only uncompressed sound, so it is a WAV at a low rate.
import { writeFileSync } from 'node:fs';

const RATE = 8000;
const SECONDS = 20;
const PERIOD_S = 2;
const NOTE_S = 0.22;
const NOTES_HZ = [880, 1175, 880, 1175];

function sampleAt(index) {
  const time = (index % (RATE * PERIOD_S)) / RATE;
  const pitch = NOTES_HZ[Math.floor(time / NOTE_S)];
  if (!pitch) return 0;
  const loudness = Math.sin((Math.PI * (time % NOTE_S)) / NOTE_S) ** 0.5;
  return Math.round(28_000 * loudness * Math.sin(2 * Math.PI * pitch * time));
}

const samples = Buffer.from(
  Int16Array.from({ length: RATE * SECONDS }, (_, index) => sampleAt(index)).buffer,
);
const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const header = [
  [Buffer.from('RIFF'), words(36 + samples.length), Buffer.from('WAVE')],
  // PCM, mono, 16 bits.
  [Buffer.from('fmt '), words(16), halves(1, 1), words(RATE, 2 * RATE), halves(2, 16)],
  [Buffer.from('data'), words(samples.length)],
];
writeFileSync(new URL('../assets/ring.wav', import.meta.url), Buffer.concat([...header.flat(), samples]));

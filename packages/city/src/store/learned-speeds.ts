import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { CityError } from '../city-error';
import { SpeedModel } from '../travel-times/speed-model';
import { writeCityFolder } from './city-folder';

export const SPEEDS_FILE = 'speeds.bin.gz';

export async function readSpeeds(dir: string): Promise<SpeedModel> {
  const path = join(dir, SPEEDS_FILE);
  if (!existsSync(path)) return SpeedModel.empty;
  try {
    return SpeedModel.fromBytes(gunzipSync(await readFile(path)));
  } catch (cause) {
    const advice = 'Delete it, and run "city learn" again.';
    throw new CityError(`Can't read ${path} (${(cause as Error).message}). ${advice}`, { cause });
  }
}

export function writeSpeeds(dir: string, speeds: SpeedModel): Promise<void> {
  return writeCityFolder(dir, { [SPEEDS_FILE]: gzipSync(speeds.toBytes()) });
}

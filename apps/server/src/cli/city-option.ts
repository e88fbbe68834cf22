import { Option } from 'commander';

export const cityOption = (): Option =>
  new Option('--city <dir>', 'an imported city (default: CITY_DIR, or the bundled one)');

export const vehicleOption = (): Option =>
  new Option('--vehicle <type>').choices(['car', 'bike']).default('car');

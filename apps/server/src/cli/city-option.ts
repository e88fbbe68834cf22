import { Option } from 'commander';

export const cityOption = (): Option =>
  new Option('--city <dir>', 'an imported city (default: CITY_DIR, or the bundled one)');

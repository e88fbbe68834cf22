import { Option } from 'commander';

export const dataOption = (): Option =>
  new Option('--data <dir>', 'the data folder (default: DATA_DIR, or .data/server)');

export { bundledMapFile, importCityIfStale, openBundledCity, prepareBundledCity } from './bundled-city';
export type * from './city';
export { CityError } from './city-error';
export { importCity, type ImportReport } from './import-city';
export { openCity } from './open-city';
export type { CitySettings } from './settings/city-settings';

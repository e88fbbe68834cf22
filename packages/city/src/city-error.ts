/** A map file, a setting or a city folder that can't be used. The message is written for the operator. */
export class CityError extends Error {
  override readonly name = 'CityError';
}

import type { Fix, LatLng } from '@ride/contract';

export function fixAt({ lat, lng }: LatLng, more: Partial<Fix> = {}): Fix {
  return { lat, lng, heading: null, accuracyM: 5, ageMs: 0, ...more };
}

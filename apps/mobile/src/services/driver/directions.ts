import type { LatLng } from '@ride/contract';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Hands the stop to the phone's own navigation. On Android a `geo:` link lets the driver choose the app. */
export async function openDirections({ lat, lng }: LatLng): Promise<void> {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  await openURL(
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}&dirflg=d` : `geo:${point}?q=${point}`,
  );
}

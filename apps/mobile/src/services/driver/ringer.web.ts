import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';

import { ringVibration } from '@/constants/ring';
import { useLive } from '@/stores/live';

import ringSound from '../../../assets/ring.wav';

const audio = Object.assign(new Audio(), { preload: 'none', src: Asset.fromModule(ringSound).uri });

// Safari plays only an element that was loaded during a tap, such as the one on Go online.
function unlock(): void {
  if (useLive.getState().driverProfile?.status !== 'approved') return;
  document.removeEventListener('click', unlock, true);
  audio.preload = 'auto';
  if (audio.paused) audio.load();
}
document.addEventListener('click', unlock, true);

/** Rings in a hidden tab too. Returns a function that stops. */
export function ring(): () => void {
  audio.currentTime = 0;
  // A page that has not been touched since it loaded may make no sound.
  audio.play().catch(() => undefined);
  Vibration.vibrate(ringVibration);
  return () => {
    Vibration.cancel();
    audio.pause();
  };
}

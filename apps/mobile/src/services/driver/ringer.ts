import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform, Vibration } from 'react-native';

import { ringVibration } from '@/constants/ring';

import ringSound from '../../../assets/ring.wav';

/** Rings and vibrates with the app in front. Behind, the notification does. Returns a function that stops. */
export function ring(): () => void {
  if (AppState.currentState === 'background') return () => undefined;
  // A driver who is online wants to hear it, also over music and with the mute switch on.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => undefined);
  const player = createAudioPlayer(ringSound);
  player.play();
  // Android's pattern starts with a wait. iOS's holds only the waits between buzzes of a fixed length.
  Vibration.vibrate(Platform.OS === 'android' ? [0, ...ringVibration] : [0, ...ringVibration.slice(1)]);
  return () => {
    Vibration.cancel();
    player.pause();
    player.release();
  };
}

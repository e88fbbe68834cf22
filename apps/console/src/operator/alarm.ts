import { useCallback, useEffect, useRef, useState } from 'react';

const REPEAT_MS = 10_000;
const TONES_HZ = [988, 740, 988, 740];
const TONE_S = 0.2;
const LOUDNESS = 0.2;
const SIGNS_OF_LIFE = ['click', 'keydown'];

/** Returns the function that stops listening. */
function onSignOfLife(listener: () => void): () => void {
  for (const type of SIGNS_OF_LIFE) addEventListener(type, listener, { capture: true });
  return () => SIGNS_OF_LIFE.forEach((type) => removeEventListener(type, listener, { capture: true }));
}

function playTones(audio: AudioContext): void {
  const siren = new OscillatorNode(audio, { type: 'square' });
  const start = audio.currentTime;
  TONES_HZ.forEach((hertz, index) => siren.frequency.setValueAtTime(hertz, start + index * TONE_S));
  siren.connect(new GainNode(audio, { gain: LOUDNESS })).connect(audio.destination);
  siren.start(start);
  siren.stop(start + TONES_HZ.length * TONE_S);
}

interface Alarm {
  /** True until the first click or key press, where the browser keeps a page silent until then. */
  isMuted: boolean;
  /** Something has happened that nobody has noticed yet. */
  raise(): void;
}

/** Once raised, it sounds at intervals while `isNeeded`, until someone clicks or presses a key in the console. */
export function useAlarm(isNeeded: boolean): Alarm {
  const speaker = useRef<AudioContext>(null);
  const [isMuted, setIsMuted] = useState(true);
  const [isRaised, setIsRaised] = useState(false);

  useEffect(() => {
    const audio = (speaker.current = new AudioContext());
    audio.onstatechange = () => setIsMuted(audio.state !== 'running');
    const stopListening = onSignOfLife(() => void audio.resume());
    return () => {
      stopListening();
      audio.onstatechange = null;
      void audio.close();
    };
  }, []);

  useEffect(() => {
    if (!isRaised || !isNeeded) return;
    const sound = (): void => {
      if (speaker.current?.state === 'running') playTones(speaker.current);
    };
    sound();
    const timer = setInterval(sound, REPEAT_MS);
    const stopListening = onSignOfLife(() => setIsRaised(false));
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [isRaised, isNeeded]);

  return { isMuted, raise: useCallback(() => setIsRaised(true), []) };
}

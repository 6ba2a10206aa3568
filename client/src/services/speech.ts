import type { Speech } from '@gcv/engine';
import { speak, stop } from 'expo-speech';

export const speech: Speech = {
  speak: (text) =>
    new Promise((resolve) => {
      const finish = () => resolve();
      // A session of the synthesiser's own would interrupt the ride's microphone on iOS.
      speak(text, {
        language: 'en',
        useApplicationAudioSession: true,
        onDone: finish,
        onStopped: finish,
        onError: finish,
      });
    }),
  stop: () => void stop(),
};

import type { Speech, SystemDuck } from '@gcv/engine';

/**
 * iOS ducks all sound that is not played through voice processing, the app's own speech synthesiser included. A duck
 * under an announcement would bury the words with the music, so it is held off while they last.
 */
export function sparingSpeech(duck: SystemDuck, speech: Speech): { systemDuck: SystemDuck; speech: Speech } {
  let isWanted = false;
  let spoken: Promise<void> | null = null;

  const apply = () => duck.setDucked(isWanted && !spoken);
  function setSpoken(words: Promise<void> | null) {
    spoken = words;
    apply();
  }

  return {
    systemDuck: {
      setDucked(ducked) {
        isWanted = ducked;
        apply();
      },
    },
    speech: {
      speak(text) {
        const words = speech.speak(text);
        setSpoken(words);
        return words.finally(() => spoken === words && setSpoken(null));
      },
      stop() {
        speech.stop();
        setSpoken(null);
      },
    },
  };
}

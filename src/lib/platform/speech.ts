import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../dependencies';

export const speech: Speech = {
  speak(text, language) {
    ExpoSpeech.stop()
      // Android passes `language` to `Locale(String)`, which accepts no region subtag.
      .then(() => ExpoSpeech.speak(text, { language }))
      .catch((error: unknown) => console.warn('Speech synthesis failed.', error));
  },
};

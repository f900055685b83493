import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../dependencies';

/** The app's own iOS audio session would stop the user's music; the system's lowers its volume. */
const AUDIO_OPTIONS = { useApplicationAudioSession: false };

export const speech: Speech = {
  speak(text, language) {
    ExpoSpeech.stop()
      // Android passes `language` to `Locale(String)`, which accepts no region subtag.
      .then(() => ExpoSpeech.speak(text, { ...AUDIO_OPTIONS, language }))
      .catch((error: unknown) => console.warn('Speech synthesis failed.', error));
  },
};

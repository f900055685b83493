import type { Speech } from '../../src/lib/dependencies';
import type { Language } from '../../src/lib/model/settings';

interface Utterance {
  text: string;
  language: Language;
}

export interface FakeSpeech {
  speech: Speech;
  controls: { getUtterances(): Utterance[] };
}

export function createFakeSpeech(): FakeSpeech {
  const utterances: Utterance[] = [];
  return {
    speech: {
      speak(text, language) {
        utterances.push({ text, language });
      },
    },
    controls: { getUtterances: () => [...utterances] },
  };
}

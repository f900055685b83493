import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../dependencies';

export const clipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('The clipboard rejected the text.');
  },
};

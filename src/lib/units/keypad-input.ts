/** A digit, `.` for the decimal mark of any language, `backspace` or `clear`. */
export type KeypadKey = string;

const VELOCITY_TEXT_PATTERN = /^(\d{1,4}(\.\d{0,2})?)?$/;

/** Ignores a key that would not leave the start of a velocity, so the text is always unambiguous. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return text.slice(0, -1);
  return VELOCITY_TEXT_PATTERN.test(text + key) ? text + key : text;
}

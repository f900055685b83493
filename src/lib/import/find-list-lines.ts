import { MAX_SHOTS_PER_STRING } from '../model/limits';
import { ImportError } from './import-error';
import { isPlainVelocityLabel, isSummaryLabel, parseLabel } from './label';
import { MAX_LINE_LENGTH, MAX_SKIPPED_CELL_COUNT } from './limits';
import { isNumberLine } from './split-list-line';
import { extractUnits, type StatedUnit } from './velocity-unit';
import { UNREAD_PATTERN } from './vocabulary';

const BULLET_PATTERN = /^(?:[-*–] |•)/;
const TRAILING_ENERGY_PATTERN = /\s\(?\d{1,3}(?:[.,]\d{1,3})? ?(?:j|joules?|fpe|ft[ ·-]?lbs?)\)?$/i;
const LEADING_LABEL_PATTERN = /^(?:v0)?\D*/i;
/** `1. `, `2)`, `#3` or `Shot 4:`, which cannot be part of a velocity. */
const MARKED_NUMBERING_PATTERN =
  /^(?:(?:shot ?#?|#) ?\d+\b[ .:)=,;\t-]*|\d{1,3}(?:\. | ?[)=]|: | - ))/i;

export interface ListLine {
  kind: 'numbers' | 'statistic' | 'text';
  /** For a line of numbers, without its label, numbering and units. */
  text: string;
  units: StatedUnit[];
}

function removeMarkedNumbering(text: string): string {
  const numbering = MARKED_NUMBERING_PATTERN.exec(text)?.[0] ?? '';
  const rest = text.slice(numbering.length);
  // `280. 281. 282.` and `280 - 281 - 282` are lists without numbering.
  return /^\d{3}/.test(numbering) && /\d[.,]? +(?:- )?\d/.test(rest) ? text : rest;
}

function removeLabel(text: string, labelText: string): string {
  const rest = text.slice(labelText.length);
  // A comma after the label shows that the line's commas separate cells.
  return labelText.endsWith(',') && !rest.includes('"') ? rest.replace(/,/g, ' ') : rest;
}

function classifyLine(line: string): ListLine {
  const { units, remainder } = extractUnits(line.slice(0, MAX_LINE_LENGTH));
  const text = remainder.replace(BULLET_PATTERN, '').replace(TRAILING_ENERGY_PATTERN, '').trim();
  const labelText = LEADING_LABEL_PATTERN.exec(text)?.[0] ?? '';
  const label = parseLabel(labelText);
  if (isSummaryLabel(label)) return { kind: 'statistic', text, units };

  const isLabelled = isPlainVelocityLabel({ ...label, units }) && /[:=,;\t][ "]*$/.test(labelText);
  const content = isLabelled ? removeLabel(text, labelText) : removeMarkedNumbering(text);
  const numbers = UNREAD_PATTERN.test(content.trim()) ? '0' : content.replace(/ - | and /g, ' ');
  if (!isNumberLine(numbers)) return { kind: 'text', text, units };
  if (line.length > MAX_LINE_LENGTH) throw new ImportError('tooManyShots');
  return { kind: 'numbers', text: numbers.trim(), units };
}

export function findListLines(text: string): ListLine[] {
  const lines: ListLine[] = [];
  let numberLineCount = 0;
  for (const rawLine of text.split('\n')) {
    const line = classifyLine(rawLine);
    const previousLine = lines.at(-1);
    // A statistic without a figure, below the shots, has its figure on the next line.
    if (
      numberLineCount > 0 &&
      previousLine?.kind === 'statistic' &&
      !/\d/.test(previousLine.text)
    ) {
      line.kind = 'statistic';
    }
    if (line.kind === 'numbers') numberLineCount += 1;
    if (numberLineCount > MAX_SHOTS_PER_STRING) throw new ImportError('tooManyShots');
    lines.push(line);
    if (lines.length - numberLineCount > MAX_SKIPPED_CELL_COUNT) {
      throw new ImportError(numberLineCount > 0 ? 'unreadableRow' : 'noVelocities');
    }
  }
  return lines;
}

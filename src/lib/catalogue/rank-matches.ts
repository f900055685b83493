import { findNominalCalibre, MILLIMETRES_PER_INCH } from '../units/calibre';
import type { SearchDocument } from './search-document';
import { isNumber, parseQuery, type QueryTerm } from './search-query';

const EXACT_MATCH_SCORE = 3;
const PARTIAL_MATCH_SCORE = 1;
const WHOLE_NAME_BONUS = 1;

/** Returns 0 for a document that the term does not match. */
type TermScorer = (searchDocument: SearchDocument) => number;

function scoreKeys(keys: string, text: string): number {
  if (!keys.includes(` ${text}`)) return 0;
  return keys.includes(` ${text} `) ? EXACT_MATCH_SCORE : PARTIAL_MATCH_SCORE;
}

/** Maps a head size (`5.52`) or a slug diameter (`.217`) to its nominal calibre in millimetres. */
function findHeadSizeKey(text: string): string | null {
  const isInches = /^0?\.\d{3}$/.test(text);
  if (!isInches && !/^\d\.\d\d?$/.test(text)) return null;
  const nominal = findNominalCalibre(Number(text) * (isInches ? MILLIMETRES_PER_INCH : 1));
  return nominal ? ` ${nominal.calibreMm} ` : null;
}

function createTermScorer({ text, quantity }: QueryTerm): TermScorer {
  if (!isNumber(text)) return ({ textKeys }) => scoreKeys(textKeys, text);

  const headSizeKey = findHeadSizeKey(text);
  const scoreCalibre: TermScorer = ({ calibreKeys }) =>
    scoreKeys(calibreKeys, text) ||
    (headSizeKey && calibreKeys.includes(headSizeKey) ? PARTIAL_MATCH_SCORE : 0);
  const scoreWeight: TermScorer = ({ weightKeys, roundedWeightKeys }) =>
    scoreKeys(weightKeys, text) ||
    (roundedWeightKeys.includes(` ${text} `) ? PARTIAL_MATCH_SCORE : 0);

  if (quantity === 'calibre') return scoreCalibre;
  if (quantity === 'weight') return scoreWeight;
  return (searchDocument) =>
    Math.max(
      scoreKeys(searchDocument.textKeys, text),
      scoreCalibre(searchDocument),
      scoreWeight(searchDocument),
    );
}

function scoreDocument(searchDocument: SearchDocument, scorers: TermScorer[]): number {
  let totalScore = 0;
  for (const scoreTerm of scorers) {
    const score = scoreTerm(searchDocument);
    if (score === 0) return 0;
    totalScore += score;
  }
  return totalScore;
}

/** Returns the entries that match every term of `query`, best first. Ties keep their order. */
export function rankMatches<Entry>(
  entries: readonly Entry[],
  query: string,
  getDocument: (entry: Entry) => SearchDocument,
): Entry[] {
  const terms = parseQuery(query);
  if (terms.length === 0) return [...entries];

  const scorers = terms.map(createTermScorer);
  const queryWords = new Set(terms.map((term) => term.text));
  const matches: { entry: Entry; score: number }[] = [];
  for (const entry of entries) {
    const searchDocument = getDocument(entry);
    const score = scoreDocument(searchDocument, scorers);
    if (score === 0) continue;
    const hasWholeName = searchDocument.nameWords.every((word) => queryWords.has(word));
    matches.push({ entry, score: score + (hasWholeName ? WHOLE_NAME_BONUS : 0) });
  }
  return matches.sort((first, second) => second.score - first.score).map(({ entry }) => entry);
}

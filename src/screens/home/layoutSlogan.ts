/** Sizes in dp, largest first. A longer slogan is set smaller so that Start drive stays in view. */
const SIZES = [
  { fontSize: 36, lineHeight: 48, maxLineCount: 3 },
  { fontSize: 30, lineHeight: 41, maxLineCount: 3 },
];
const SMALLEST_SIZE = { fontSize: 24, lineHeight: 34 };
/** A wave dash opens a slogan's subtitle, which starts a line of its own. */
const SUBTITLE_START = /^[~〜～]/;

interface SloganLayout {
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

/** Counts every character as one em wide, which holds for kana and kanji and is generous for the rest. */
function countCharacters(line: string): number {
  return line.trim().length;
}

function packLines(phrases: string[], maxCharacterCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const phrase of phrases) {
    const isBreakDue = SUBTITLE_START.test(phrase) || countCharacters(line + phrase) > maxCharacterCount;
    if (line !== '' && isBreakDue) {
      lines.push(line);
      line = '';
    }
    line += phrase;
  }
  return [...lines, line];
}

/** The slogan's own spaces are its author's pauses, so they are the first choice of break. */
function splitAtPauses(phrases: string[]): string[][] {
  const clauses: string[][] = [[]];
  for (const phrase of phrases) {
    clauses.at(-1)?.push(phrase);
    if (/\s$/.test(phrase)) clauses.push([]);
  }
  return clauses.filter((clause) => clause.length > 0);
}

function listArrangements(phrases: string[], maxCharacterCount: number): string[][] {
  const byClause = splitAtPauses(phrases).flatMap((clause) => packLines(clause, maxCharacterCount));
  return [phrases, byClause, packLines(phrases, maxCharacterCount)];
}

/** Chooses a size and breaks lines only between phrases: left to itself, Japanese text breaks inside words. */
export function layoutSlogan(phrases: string[], widthDp: number): SloganLayout {
  const trimLines = (lines: string[]): string[] => lines.map((line) => line.trim());
  for (const { maxLineCount, ...size } of SIZES) {
    const maxCharacterCount = widthDp / size.fontSize;
    const lines = listArrangements(phrases, maxCharacterCount).find(
      (arrangement) =>
        arrangement.length <= maxLineCount &&
        arrangement.every((line) => countCharacters(line) <= maxCharacterCount),
    );
    if (lines) return { ...size, lines: trimLines(lines) };
  }
  return { ...SMALLEST_SIZE, lines: trimLines(packLines(phrases, widthDp / SMALLEST_SIZE.fontSize)) };
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Removes differences of case and width: ＡＢＳ becomes abs, and ﾊﾞｯﾃﾘｰ becomes バッテリー. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Keeps the length, so an index into the result is also an index into `text`. */
export function convertToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

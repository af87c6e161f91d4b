const STOP_WORDS = new Set(
  `a about after all also am an and another any anymore are around as at be been before but by can car cars
  could did do does feel feels for from get go going got had has have how i if im in into is it its ive
  just keep keeps like look looks me much my need now of off on onto or our please really seems should so
  some still suddenly than that the their them then there they think this through to too up us very was we
  went were what when where which while who why will with would you your`.split(/\s+/),
);

/** Includes the half-typed "won" and "doesn". */
const NEGATION = /^(no|not|cannot|cant|(are|could|did|do|does|is|wo|would)nt?)$/;

/** The articles are in British English. */
const BRITISH_WORDS = new Map([
  ['tire', 'tyre'],
  ['tires', 'tyre'],
  ['hood', 'bonnet'],
  ['windshield', 'windscreen'],
  ['freeway', 'expressway'],
  ['highway', 'expressway'],
  ['motorway', 'expressway'],
]);

/**
 * Returns the stems of the words in Latin letters and digits. `text` is normalized. A negation is joined to
 * the next word, so that "won't start" and "not starting" share a term that "jump start" lacks.
 */
export function tokenizeEnglish(text: string): string[] {
  const terms: string[] = [];
  let isNegated = false;
  for (const word of text.replace(/['’]/g, '').match(/[a-z\d]+/g) ?? []) {
    if (NEGATION.test(word)) {
      isNegated = true;
    } else if (word.length > 1 && !STOP_WORDS.has(word)) {
      const stem = getStem(BRITISH_WORDS.get(word) ?? word);
      if (isNegated) terms.push(`!${stem}`);
      terms.push(stem);
      isNegated = false;
    }
  }
  return terms;
}

/** "brakes", "braking" and the half-typed "brakin" become "brak"; "skidding" becomes "skid". */
function getStem(word: string): string {
  return word
    .replace(/^(.{3,})ies$/, '$1y')
    .replace(/^(.{2,}[^s])s$/, '$1')
    .replace(/^(.{3,}?)(?:ing?|ed|e)$/, '$1')
    .replace(/([dgmnpt])\1$/, '$1');
}

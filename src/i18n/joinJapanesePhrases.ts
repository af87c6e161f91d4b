/** Invisible, and forbids a line break at its position (Unicode Standard Annex 14). */
const WORD_JOINER = '\u2060';
/** Shorter text is a label that fits its line at any text size. */
const MIN_LENGTH = 5;

const KANA = /[ぁ-ヿ]/;
const KANJI = '[一-鿿]';
const JAPANESE = '[\u3001-\u9fff\uff01-\uff5e]';

/** Hiragana after which the same word goes on: 取り付け, 使い方, けが人, and the honorific prefixes. */
const WORD_CONTINUATION = `${KANJI}[りきぎしじちびみけえめれっ](?=${KANJI})|い(?=方)|けが(?=人)|もう(?=一)|[おご]`;
const PHRASE_BOUNDARY = new RegExp(
  [
    '(?<=[、。！？・：を])',
    // A phrase ends in hiragana, and most begin in another script.
    `(?<=[ぁ-ゖ])(?<!${WORD_CONTINUATION})(?=[^ぁ-ゖー、。！？」）])`,
    // The common ones that begin in hiragana.
    `(?=[おご]${KANJI}|けが|もう一|すべて|ほか)`,
    '(?<=[がはも])(?=あり|でき)',
    '(?<=[てで])(?=いま[すせ]|ください)',
  ].join('|'),
);
/** A character after which a line could break, because it or the next one is Japanese. */
const BREAK_OPPORTUNITY = new RegExp(`${JAPANESE}(?=\\S)|[!-~](?=${JAPANESE})`, 'g');

/**
 * Japanese has no spaces, so a line may break between any two characters, and React Native has no style that
 * prevents it. This leaves only the breaks between phrases. Other text is returned unchanged.
 */
export function joinJapanesePhrases(text: string): string {
  if (text.length < MIN_LENGTH || !KANA.test(text)) return text;
  return text
    .split(PHRASE_BOUNDARY)
    .map((phrase) => phrase.replace(BREAK_OPPORTUNITY, `$&${WORD_JOINER}`))
    .join('');
}

import { convertToHiragana, normalizeText } from './normalizeText';

const JAPANESE_RUN = /[ぁ-ゖァ-ヺー一-鿿々]+/g;
/** Outside the dictionary, hiragana is mostly particles and inflections, and one kanji is too vague. */
const UNKNOWN_WORD = /[一-鿿々]{2,}|[ァ-ヺ][ァ-ヺー]+/g;
const HIRAGANA_PAIR = /^[ぁ-ゖ]{2}$/;
const ENDS_WITH_NON_PARTICLE = /(?![がでとにのはへもを])[ぁ-ゖ]$/;

/**
 * Splits Japanese, which has no spaces, by the longest match in a dictionary. Hermes has no `Intl.Segmenter`,
 * and character pairs would match nonsense. Terms are in hiragana and kanji, so バッテリー equals ばってりー.
 */
export class JapaneseTokenizer {
  private readonly words = new Set<string>();
  private readonly prefixes = new Set<string>();

  /** `text` holds words separated by spaces. */
  addWords(text: string): void {
    for (const word of convertToHiragana(normalizeText(text)).split(' ')) {
      this.words.add(word);
      for (let length = 1; length <= word.length; length++) this.prefixes.add(word.slice(0, length));
    }
  }

  /** `text` is normalized. */
  tokenize(text: string): string[] {
    return (text.match(JAPANESE_RUN) ?? []).flatMap((run) => {
      const foldedRun = convertToHiragana(run);
      // A word that is still being typed must not be split into the shorter words inside it.
      const isOneWord = this.prefixes.has(foldedRun) && (run.length > 1 || run === text);
      return isOneWord ? [foldedRun] : this.splitRun(run, foldedRun);
    });
  }

  private splitRun(run: string, foldedRun: string): string[] {
    const terms: string[] = [];
    let unmatchedText = '';
    for (let index = 0; index < run.length;) {
      const word = this.findLongestWord(foldedRun, index);
      if (word && !isInsideUnknownWord(run.slice(index, index + word.length), unmatchedText)) {
        terms.push(word);
        unmatchedText += ' ';
        index += word.length;
      } else {
        unmatchedText += run.charAt(index);
        index += 1;
      }
    }
    return terms.concat((unmatchedText.match(UNKNOWN_WORD) ?? []).map(convertToHiragana));
  }

  private findLongestWord(text: string, startIndex: number): string | null {
    let longestWord = null;
    for (let endIndex = startIndex + 1; endIndex <= text.length; endIndex++) {
      const candidate = text.slice(startIndex, endIndex);
      if (!this.prefixes.has(candidate)) break;
      if (this.words.has(candidate)) longestWord = candidate;
    }
    return longestWord;
  }
}

/** Two hiragana after unmatched hiragana are more likely part of another word, like じこ in ふじこ. */
function isInsideUnknownWord(spelling: string, unmatchedText: string): boolean {
  return HIRAGANA_PAIR.test(spelling) && ENDS_WITH_NON_PARTICLE.test(unmatchedText.slice(-1));
}

import SearchableMap from 'minisearch/SearchableMap';

/** One edit turns a shorter word into too many others. */
const MIN_CORRECTED_LENGTH = 4;
const MAX_EDIT_COUNT = 1;

/**
 * The indexed terms, grouped by their first character. MiniSearch's own fuzzy option visits the branch of
 * every kanji, which costs 2 ms for each word on Hermes.
 */
export class Vocabulary {
  private readonly termsByInitial = new Map<string, SearchableMap<true>>();

  add(term: string): void {
    const terms = this.termsByInitial.get(term.charAt(0)) ?? new SearchableMap<true>();
    this.termsByInitial.set(term.charAt(0), terms.set(term, true));
  }

  has(term: string): boolean {
    return this.termsByInitial.get(term.charAt(0))?.has(term) ?? false;
  }

  /** Empty for a known term or the beginning of one: "flood" is not a misspelling of "floor". */
  findCorrections(term: string): string[] {
    const terms = this.termsByInitial.get(term.charAt(0));
    if (!terms || term.length < MIN_CORRECTED_LENGTH || terms.atPrefix(term).size > 0) return [];
    return [...terms.fuzzyGet(term, MAX_EDIT_COUNT).keys()];
  }
}

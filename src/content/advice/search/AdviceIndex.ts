import MiniSearch, { type SearchResult } from 'minisearch';
import type { Clock } from '../../../devices/Clock';
import type { AdviceArticle, AdviceCategory } from '../AdviceArticle';
import { getArticles } from '../getArticles';
import { JapaneseTokenizer } from './JapaneseTokenizer';
import { normalizeText } from './normalizeText';
import { tokenizeEnglish } from './tokenizeEnglish';
import { Vocabulary } from './Vocabulary';

const FIELD_BOOSTS = { title: 3, keywords: 3, summary: 1, body: 0.3 };
const COMMON_TROUBLE_BOOST = 1.4;
/** Results far below the best share only an incidental word with the query. */
const MIN_SCORE_RATIO = 0.1;
/** Bounds the work for pasted text. */
export const MAX_QUERY_LENGTH = 100;
/** About one frame of work on Hermes. */
const ARTICLES_PER_YIELD = 3;

type Field = keyof typeof FIELD_BOOSTS;

/** Searches both languages at once, whatever the language of the screen. */
export class AdviceIndex {
  private readonly japaneseTokenizer = new JapaneseTokenizer();
  private readonly vocabulary = new Vocabulary();
  private readonly articlesById = new Map<string, AdviceArticle>();
  private readonly miniSearch = new MiniSearch<AdviceArticle>({
    fields: Object.keys(FIELD_BOOSTS),
    extractField: (article, field) => (field === 'id' ? article.id : getFieldText(article, field as Field)),
    tokenize: (text) => this.tokenize(text),
    processTerm: (term) => {
      this.vocabulary.add(term);
      return term;
    },
  });

  private constructor() {}

  /** Yields between articles, so that typing and scrolling continue while the index is built. */
  static async build(clock: Pick<Clock, 'yieldToEventLoop'>): Promise<AdviceIndex> {
    const index = new AdviceIndex();
    const articles = getArticles();
    await clock.yieldToEventLoop();
    for (const article of articles) {
      index.articlesById.set(article.id, article);
      index.japaneseTokenizer.addWords(article.keywords.ja);
    }
    for (let startIndex = 0; startIndex < articles.length; startIndex += ARTICLES_PER_YIELD) {
      await clock.yieldToEventLoop();
      index.miniSearch.addAll(articles.slice(startIndex, startIndex + ARTICLES_PER_YIELD));
    }
    return index;
  }

  /** The best match first. A query of nothing but filler, such as "my car", filters nothing. */
  search(query: string, category: AdviceCategory | null = null): AdviceArticle[] {
    const text = query.slice(0, MAX_QUERY_LENGTH);
    if (isFiller(text)) return getArticles(category);
    const terms = [...new Set(this.tokenize(text))];

    const results = this.searchTerms(terms).filter((result) => isRelevant(result, terms));
    const minScore = (results[0]?.score ?? 0) * MIN_SCORE_RATIO;
    return results
      .filter(({ score }) => score >= minScore)
      .flatMap(({ id }) => this.articlesById.get(id) ?? [])
      .filter(({ categories }) => category === null || categories.includes(category));
  }

  private searchTerms(terms: string[]): SearchResult[] {
    const corrections = terms.flatMap((term) => this.vocabulary.findCorrections(term));
    const lastTerm = terms[terms.length - 1];
    return this.miniSearch.search(terms.join(' '), {
      tokenize: () => [...terms, ...corrections],
      processTerm: (term) => term,
      boost: FIELD_BOOSTS,
      boostDocument: (id) => (this.articlesById.get(id)?.isCommon ? COMMON_TROUBLE_BOOST : 1),
      // Only the last word can be unfinished.
      prefix: (term) => term === lastTerm && (terms.length === 1 || !this.vocabulary.has(term)),
    });
  }

  private tokenize(text: string): string[] {
    const normalizedText = normalizeText(text);
    return tokenizeEnglish(normalizedText).concat(this.japaneseTokenizer.tokenize(normalizedText));
  }
}

function getFieldText(article: AdviceArticle, field: Field): string {
  if (field !== 'body') return `${article[field].en} ${article[field].ja}`;
  return Object.values(article.body)
    .flatMap(({ firstAction, steps, warnings }) => [firstAction, ...steps, ...warnings])
    .join(' ');
}

function isFiller(query: string): boolean {
  const text = normalizeText(query).replace(/(車|くるま|クルマ)[がでのはを]?/, '');
  return /^[a-z'’\s]*$/.test(text) && tokenizeEnglish(text).length === 0;
}

/** The body mentions many things in passing, so it suffices only when it has every term exactly. */
function isRelevant({ match }: SearchResult, terms: string[]): boolean {
  return (
    Object.values(match).some((fields) => fields.some((field) => field !== 'body')) ||
    terms.every((term) => Object.keys(match).includes(term))
  );
}

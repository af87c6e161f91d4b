import fc from 'fast-check';
import { VirtualClock } from '../../../../dev/fakes/VirtualClock';
import type { AdviceCategory } from '../AdviceArticle';
import { getArticles } from '../getArticles';
import { HELD_OUT_QUERIES } from '../testing/heldOutQueries';
import { TUNING_QUERIES } from '../testing/tuningQueries';
import { AdviceIndex, MAX_QUERY_LENGTH } from './AdviceIndex';

let index: AdviceIndex;

beforeAll(async () => {
  index = await AdviceIndex.build(new VirtualClock());
});

const searchIds = (query: string, category?: AdviceCategory) =>
  index.search(query, category).map(({ id }) => id);

test.each([
  'battery',
  'BATTERY ',
  'batery',
  "won't start",
  'won’t start',
  'バッテリー',
  'ばってりー',
  'ﾊﾞｯﾃﾘｰ',
  'エンジンがかからない',
])('"%s" finds the flat battery first', (query) => {
  expect(searchIds(query)[0]).toBe('flat-battery');
});

test.each(['bat', 'batte', 'ばっ', 'バッテ', 'ばってr'])(
  'the unfinished "%s" finds the flat battery first',
  (query) => {
    expect(searchIds(query)[0]).toBe('flat-battery');
  },
);

test.each(['tire', 'tyre', 'タイヤ'])('"%s" finds the puncture first', (query) => {
  expect(searchIds(query)[0]).toBe('puncture');
});

test.each(TUNING_QUERIES)('"%s" has %s in its top three', (query, articleId) => {
  expect(searchIds(query).slice(0, 3)).toContain(articleId);
});

test('at least 80% of the held-out queries have their article in the top three', () => {
  const hits = HELD_OUT_QUERIES.filter(([query, articleId]) =>
    searchIds(query).slice(0, 3).includes(articleId),
  );
  expect(hits.length / HELD_OUT_QUERIES.length).toBeGreaterThanOrEqual(0.8);
});

test.each(['en', 'ja'] as const)('every %s title has its own article in the top three', (language) => {
  const misses = getArticles().filter(
    ({ id, title }) => !searchIds(title[language]).slice(0, 3).includes(id),
  );
  expect(misses.map(({ id }) => id)).toEqual([]);
});

test.each([
  'asdfgh',
  'qwerty',
  'lorem ipsum',
  'blah blah',
  'banana pancake',
  '12345',
  '!!!',
  '🚗',
  'あいうえお',
  'ほげほげ',
  '今日の晩ご飯',
  'くぁwせdrftgyふじこlp',
  '__proto__',
])('the nonsense "%s" finds nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test.each(['', '  ', 'my car', "won't", '車が'])('the filler "%s" filters nothing', (query) => {
  expect(index.search(query)).toEqual(getArticles());
});

test('a known word is not corrected to a similar one', () => {
  expect(searchIds('flood')).not.toContain('stuck-accelerator');
});

test('finds a word that only a body contains', () => {
  expect(searchIds('koban')).toEqual(['lost-key']);
});

test('a category removes the matches outside it', () => {
  expect(searchIds('battery', 'keys')).toEqual(['key-fob-battery']);
});

test('ignores text beyond the maximum length', () => {
  expect(searchIds(`${'z'.repeat(MAX_QUERY_LENGTH)} battery`)).toEqual([]);
});

test('no text throws or lists an article twice', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (query) => new Set(searchIds(query)).size === searchIds(query).length,
    ),
    { seed: 1 },
  );
});

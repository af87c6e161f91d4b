import * as v from 'valibot';
import sources from '../data/advice/sources.json';
import { FACILITY_TYPES } from '../facilities/Facility';
import { ADVICE_CATEGORIES, CONTACT_NUMBERS } from './AdviceArticle';
import { getArticle } from './getArticle';
import { getArticles } from './getArticles';
import { getArticlesForFacility } from './getArticlesForFacility';

const englishText = v.pipe(v.string(), v.regex(/[a-z]{2}/i));
const japaneseText = v.pipe(v.string(), v.regex(/[ぁ-ヺ一-鿿]/));
const localizedText = v.strictObject({ en: englishText, ja: japaneseText });

const createBodySchema = (text: v.GenericSchema<string>) =>
  v.strictObject({
    firstAction: text,
    steps: v.pipe(v.array(text), v.minLength(3)),
    warnings: v.pipe(v.array(text), v.nonEmpty()),
  });

const articleSchema = v.strictObject({
  id: v.pipe(v.string(), v.slug()),
  icon: v.string(),
  categories: v.pipe(v.array(v.picklist(ADVICE_CATEGORIES)), v.nonEmpty()),
  facilityTypes: v.array(v.picklist(FACILITY_TYPES)),
  isCommon: v.boolean(),
  title: localizedText,
  summary: localizedText,
  body: v.strictObject({ en: createBodySchema(englishText), ja: createBodySchema(japaneseText) }),
  calls: v.pipe(
    v.array(
      v.strictObject({
        contact: v.picklist([...Object.keys(CONTACT_NUMBERS), 'insurer']),
        reason: localizedText,
      }),
    ),
    v.nonEmpty(),
  ),
  keywords: localizedText,
  sourceIds: v.array(v.picklist(sources.map(({ id }) => id))),
});

const articles = getArticles();
const listIds = (records: { id: string }[]) => records.map(({ id }) => id);

describe('the bundled articles', () => {
  test('number at least 60', () => {
    expect(articles.length).toBeGreaterThanOrEqual(60);
  });

  test('have unique ids', () => {
    expect(new Set(listIds(articles)).size).toBe(articles.length);
  });

  test('have every field in both languages, with known categories, contacts and sources', () => {
    const problems = articles.flatMap((article) => {
      const { issues } = v.safeParse(articleSchema, article);
      return issues ? `${article.id}: ${v.summarize(issues)}` : [];
    });
    expect(problems).toEqual([]);
  });

  test('have as many steps and warnings in Japanese as in English', () => {
    const mismatches = articles.filter(
      ({ body: { en, ja } }) =>
        en.steps.length !== ja.steps.length || en.warnings.length !== ja.warnings.length,
    );
    expect(listIds(mismatches)).toEqual([]);
  });

  test('offer a call to every number that their text mentions', () => {
    const omissions = articles.flatMap(({ id, body, calls }) =>
      Object.entries(CONTACT_NUMBERS)
        .filter(([, number]) => JSON.stringify(body).includes(number))
        .filter(([contact]) => !calls.some((call) => call.contact === contact))
        .map(([contact]) => `${id}: ${contact}`),
    );
    expect(omissions).toEqual([]);
  });

  test('cite every listed source', () => {
    const citedIds = new Set(articles.flatMap(({ sourceIds }) => sourceIds));
    expect([...citedIds].sort()).toEqual(listIds(sources).sort());
  });
});

describe('getArticles', () => {
  test('lists the common troubles first', () => {
    const commonArticles = articles.filter(({ isCommon }) => isCommon);
    expect(articles.slice(0, commonArticles.length)).toEqual(commonArticles);
  });

  test.each(ADVICE_CATEGORIES)('begins %s with an article whose main category it is', (category) => {
    expect(getArticles(category)[0]?.categories[0]).toBe(category);
  });

  test('includes the articles that have the category as a second one', () => {
    expect(listIds(getArticles('engine'))).toContain('flat-battery');
  });
});

test.each(FACILITY_TYPES)('a %s has one to three articles', (type) => {
  expect([1, 2, 3]).toContain(getArticlesForFacility(type).length);
});

test('getArticle names an unknown id in its error', () => {
  expect(() => getArticle('missing')).toThrow('"missing"');
});

import regions from '../data/regions.json';
import slogans from '../data/slogans.json';
import { getSlogan } from './getSlogan';

describe('getSlogan', () => {
  it("gives a prefecture's slogan with its issuer", () => {
    expect(getSlogan('JP-22')).toMatchObject({ text: '安全を つなげて広げて 事故ゼロへ', issuer: '静岡県' });
  });

  it('gives no issuer where the source names none', () => {
    expect(getSlogan('JP-46')).not.toHaveProperty('issuer');
  });

  it('gives nothing for a prefecture without a slogan', () => {
    expect(getSlogan('JP-27')).toBeNull();
  });
});

describe('slogans.json', () => {
  it('has one slogan for each of 36 known regions', () => {
    expect(slogans).toHaveLength(36);
    expect(regions.filter(({ code }) => getSlogan(code))).toHaveLength(36);
  });

  it('cuts each text into phrases without changing it', () => {
    expect(slogans.filter(({ phrases, text }) => phrases.join('') !== text)).toEqual([]);
  });

  it('has no phrase longer than the 10 characters of a line on a small phone', () => {
    expect(slogans.flatMap(({ phrases }) => phrases).filter((phrase) => phrase.trim().length > 10)).toEqual(
      [],
    );
  });

  it('writes each reading in kana', () => {
    expect(slogans.filter(({ reading }) => !/^[ぁ-んァ-ヶー・、。]+$/.test(reading))).toEqual([]);
  });

  it('translates each slogan', () => {
    expect(slogans.filter(({ translation }) => !/[a-z]{3}/.test(translation))).toEqual([]);
  });

  it('names an issuer in both languages or in neither', () => {
    expect(slogans.filter(({ issuer, englishIssuer }) => Boolean(issuer) !== Boolean(englishIssuer))).toEqual(
      [],
    );
  });

  it('cites a source for each slogan', () => {
    expect(slogans.filter(({ sourceUrl }) => !URL.canParse(sourceUrl))).toEqual([]);
  });
});

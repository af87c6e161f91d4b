import { getInsurers } from './getInsurers';

const insurers = getInsurers();
const getDomain = (url: string) => new URL(url).hostname.replace(/^www\./, '');

describe('getInsurers', () => {
  it('gives each insurer a unique id', () => {
    expect(new Set(insurers.map(({ id }) => id)).size).toBe(insurers.length);
  });

  it('names each insurer in both languages', () => {
    expect(insurers.filter(({ name }) => !name.en || !name.ja)).toEqual([]);
  });

  it('links only over https', () => {
    const urls = insurers.flatMap(({ websiteUrl, accountUrl }) => [websiteUrl, accountUrl ?? websiteUrl]);
    expect(new Set(urls.map((url) => new URL(url).protocol))).toEqual(new Set(['https:']));
  });

  it("keeps each account link on the insurer's own domain", () => {
    expect(
      insurers.filter(
        ({ websiteUrl, accountUrl }) => accountUrl && getDomain(accountUrl) !== getDomain(websiteUrl),
      ),
    ).toEqual([]);
  });
});

import slogans from '../data/slogans.json';

export interface Slogan {
  regionCode: string;
  text: string;
  /** `text` cut where a line may break; joined, they equal `text`. A phrase can end with a space. */
  phrases: string[];
  /** Kana, for speech: voices misread names such as 鹿児島路. */
  reading: string;
  /** The project's own English translation. */
  translation: string;
  /** In Japanese. Absent when the source does not name the issuer. */
  issuer?: string;
  /** The project's own translation of `issuer`. */
  englishIssuer?: string;
  sourceUrl: string;
}

/** Null for the prefectures with no known slogan. */
export function getSlogan(regionCode: string): Slogan | null {
  return slogans.find((slogan) => slogan.regionCode === regionCode) ?? null;
}

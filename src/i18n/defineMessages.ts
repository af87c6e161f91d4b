import type { Language } from '../devices/Speaker';

export type Messages<Catalog> = Record<Language, Catalog>;

/** Pairs a feature's English and Japanese text. The compiler rejects a message that only one language has. */
export function defineMessages<Catalog>(en: Catalog, ja: NoInfer<Catalog>): Messages<Catalog> {
  return { en, ja };
}

import type { Language } from '../../devices/Speaker';

export interface Region {
  /** ISO 3166-2, such as JP-22. */
  code: string;
  name: Record<Language, string>;
}

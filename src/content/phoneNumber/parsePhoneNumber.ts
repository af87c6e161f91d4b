export type PhoneNumberRefusal =
  | 'empty'
  /** A letter or symbol, such as a label or an extension pasted with the number. */
  | 'invalidCharacter'
  /** `+` or `#` anywhere but at the start. */
  | 'misplacedSymbol'
  /** A country code other than +81. */
  | 'foreignNumber'
  /** The area code or the leading 0 is missing, or the prefix selects a carrier or an international call. */
  | 'invalidPrefix'
  | 'tooShort'
  | 'tooLong';

type ParsedPhoneNumber =
  | {
      isValid: true;
      /** The form to store and show: ASCII, domestic, with a hyphen wherever the input had a separator. */
      number: string;
    }
  | { isValid: false; reason: PhoneNumberRefusal };

/** Direction marks and zero-width characters, which Contacts and web pages put around a copied number. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Spaces, dots, brackets and dashes after NFKC. A Japanese keyboard types the long vowel mark for a dash. */
const SEPARATORS = /[\s.・()[\]【】〔〕\-\u2010-\u2015\u2043\u2212\u2500\u2501\u2e3a\u2e3b〜~ー]+/g;
/** Japanese keyboards offer the musical sharp for "シャープ". */
const SHARP_SIGN = /♯/g;
/** The trunk 0 is often kept after the country code, as in "+81 (0)3". */
const JAPAN_COUNTRY_CODE = /^\+-?81-?(0-?)?/;

/** Digits in a complete number, by prefix. The first match applies. */
const NUMBER_FORMATS = [
  { prefix: /^#/, digitCount: 4 },
  // Mobile, IP and 0800 freephone numbers.
  { prefix: /^0[5-9]0/, digitCount: 11 },
  // Landlines, 0120 and 0570. 00 selects a carrier and 010 starts an international call.
  { prefix: /^0(?!0|10)/, digitCount: 10 },
];

function refuseNumber(reason: PhoneNumberRefusal): ParsedPhoneNumber {
  return { isValid: false, reason };
}

/** Accepts a Japanese phone number or a # short code as people type or paste it. */
export function parsePhoneNumber(input: string): ParsedPhoneNumber {
  const text = input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SHARP_SIGN, '#')
    .replace(SEPARATORS, '-')
    .replace(/^-|-$/g, '');
  if (text === '') return refuseNumber(input.trim() === '' ? 'empty' : 'tooShort');
  if (/[^\d+#-]/.test(text)) return refuseNumber('invalidCharacter');
  if (/.[+#]/.test(text)) return refuseNumber('misplacedSymbol');

  const number = text.replace(JAPAN_COUNTRY_CODE, '0').replace(/^#-/, '#');
  if (number.startsWith('+')) return refuseNumber('foreignNumber');

  const dialString = number.replace(/-/g, '');
  const format = NUMBER_FORMATS.find(({ prefix }) => prefix.test(dialString));
  if (!format) return refuseNumber('invalidPrefix');

  const digitCount = dialString.replace('#', '').length;
  if (digitCount < format.digitCount) return refuseNumber('tooShort');
  if (digitCount > format.digitCount) return refuseNumber('tooLong');
  return { isValid: true, number };
}

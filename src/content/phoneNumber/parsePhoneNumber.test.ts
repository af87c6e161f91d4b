import fc from 'fast-check';
import { parsePhoneNumber } from './parsePhoneNumber';

describe('parsePhoneNumber', () => {
  it.each([
    ['a freephone number', '0120-123-456', '0120-123-456'],
    ['an 0800 freephone number', '0800-123-4567', '0800-123-4567'],
    ['a Navi Dial number', '0570-00-8139', '0570-00-8139'],
    ['a mobile number', '090-1234-5678', '090-1234-5678'],
    ['digits without separators', '0312345678', '0312345678'],
    ['full-width digits', '０１２０－１２３－４５６', '0120-123-456'],
    ['spaces of either width', ' 03 1234\u30005678\n', '03-1234-5678'],
    ['brackets', '(03) 1234-5678', '03-1234-5678'],
    ['full-width brackets', '03（1234）5678', '03-1234-5678'],
    ['dots', '03.1234.5678', '03-1234-5678'],
    ['the country code', '+81 3 1234 5678', '03-1234-5678'],
    ['a full-width country code', '＋８１９０１２３４５６７８', '09012345678'],
    ['a bracketed country code', '(+81) 3-1234-5678', '03-1234-5678'],
    ['a bracketed 0 after the country code', '+81 (0)3-1234-5678', '03-1234-5678'],
    ['a 0 kept after the country code', '+81-090-1234-5678', '090-1234-5678'],
    ['a short code', '#8139', '#8139'],
    ['a full-width short code', '＃ ８１３９', '#8139'],
    ['a short code typed with a musical sharp', '♯8139', '#8139'],
    ['the direction marks of a number copied from Contacts', '\u202a03-1234-5678\u202c', '03-1234-5678'],
  ])('accepts %s', (_description, input, number) => {
    expect(parsePhoneNumber(input)).toEqual({ isValid: true, number });
  });

  it.each([...'‐‑‒–—―−ーｰ－﹣﹘─━'])('accepts the dash %s', (dash) => {
    expect(parsePhoneNumber(`03${dash}1234${dash}5678`)).toEqual({ isValid: true, number: '03-1234-5678' });
  });

  it.each([
    ['', 'empty'],
    [' \u3000', 'empty'],
    ['TEL 03-1234-5678', 'invalidCharacter'],
    ['03-1234-5678 内線12', 'invalidCharacter'],
    ['0312345678;123', 'invalidCharacter'],
    ['*#06#', 'invalidCharacter'],
    ['8139#', 'misplacedSymbol'],
    ['03+1234-5678', 'misplacedSymbol'],
    ['+1 212 555 0100', 'foreignNumber'],
    ['1234-5678', 'invalidPrefix'],
    ['110', 'invalidPrefix'],
    ['010-1-212-555', 'invalidPrefix'],
    ['0033-123456', 'invalidPrefix'],
    ['--', 'tooShort'],
    ['+81', 'tooShort'],
    ['03-1234-567', 'tooShort'],
    ['090-1234-567', 'tooShort'],
    ['#813', 'tooShort'],
    ['03-1234-56789', 'tooLong'],
    ['090-1234-56789', 'tooLong'],
    ['#81390', 'tooLong'],
  ])('refuses %j as %s', (input, reason) => {
    expect(parsePhoneNumber(input)).toEqual({ isValid: false, reason });
  });

  it('returns a number that parses to itself', () => {
    const digitGroups = fc.array(fc.stringMatching(/^[ (ー]?\d{3}[ )-]?$/), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(fc.constantFrom('0', '+81', '+81 (0)'), digitGroups, (prefix, groups) => {
        const result = parsePhoneNumber(prefix + groups.join(''));
        fc.pre(result.isValid);
        expect(parsePhoneNumber(result.number)).toEqual(result);
      }),
      { seed: 1 },
    );
  });
});

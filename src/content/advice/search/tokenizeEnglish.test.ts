import { tokenizeEnglish } from './tokenizeEnglish';

test.each([
  ['braking', 'brakes'],
  ['skidded', 'skid'],
  ['batteries', 'battery'],
  ['windshield', 'windscreen'],
  ["won't start", 'not starting'],
])('"%s" and "%s" give the same terms', (first, second) => {
  expect(tokenizeEnglish(first)).toEqual(tokenizeEnglish(second));
});

test('"tired" is not taken for "tire"', () => {
  expect(tokenizeEnglish('tired')).not.toEqual(tokenizeEnglish('tire'));
});

test('a negation marks the next word only', () => {
  expect(tokenizeEnglish("can't open the door")).toEqual(['!open', 'open', 'door']);
});

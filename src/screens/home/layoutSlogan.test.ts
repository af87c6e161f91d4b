import slogans from '../../content/data/slogans.json';
import { layoutSlogan } from './layoutSlogan';

test('three phrases take one line each', () => {
  expect(layoutSlogan(['安全を ', 'つなげて広げて ', '事故ゼロへ'], 350)).toEqual({
    lines: ['安全を', 'つなげて広げて', '事故ゼロへ'],
    fontSize: 36,
    lineHeight: 48,
  });
});

test('more phrases break at the slogan’s own spaces', () => {
  const { lines } = layoutSlogan(['守ろう', '交通ルール ', '高めよう', '交通マナー'], 350);
  expect(lines).toEqual(['守ろう交通ルール', '高めよう交通マナー']);
});

test('a slogan that needs more than three lines is set at 24 dp', () => {
  const phrases = ['やさしさが ', '安全つなぐ ', '三重の道 ', '~歩行者の ', 'ハンドサインは ', '赤信号~'];
  expect(layoutSlogan(phrases, 320).fontSize).toBe(24);
});

describe.each([246, 320, 390])('at a width of %d dp', (widthDp) => {
  const layouts = slogans.map(({ phrases }) => layoutSlogan(phrases, widthDp));

  test('every line of every slogan fits', () => {
    const lineWidthsDp = layouts.flatMap(({ lines, fontSize }) =>
      lines.map((line) => line.length * fontSize),
    );
    expect(Math.max(...lineWidthsDp)).toBeLessThanOrEqual(widthDp);
  });

  test('no slogan loses a character', () => {
    const removeSpaces = (text: string) => text.replace(/\s/g, '');
    expect(layouts.map(({ lines }) => removeSpaces(lines.join('')))).toEqual(
      slogans.map(({ text }) => removeSpaces(text)),
    );
  });
});

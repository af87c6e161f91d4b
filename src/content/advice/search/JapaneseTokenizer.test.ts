import { JapaneseTokenizer } from './JapaneseTokenizer';

function tokenize(dictionary: string, text: string) {
  const tokenizer = new JapaneseTokenizer();
  tokenizer.addWords(dictionary);
  return tokenizer.tokenize(text);
}

test('drops particles and inflections', () => {
  expect(tokenize('エンジン かからな', 'エンジンがかからない')).toEqual(['えんじん', 'かからな']);
});

test('prefers the longest word', () => {
  expect(tokenize('バー オーバーヒート', 'オーバーヒートした')).toEqual(['おーばーひーと']);
});

test('keeps the beginning of a word whole', () => {
  expect(tokenize('バー オーバーヒート', 'オーバー')).toEqual(['おーばー']);
});

test('keeps unknown words in kanji or katakana', () => {
  expect(tokenize('鍵', '交番にカバンを')).toEqual(['交番', 'かばん']);
});

test('finds two hiragana after a particle', () => {
  expect(tokenize('じこ', 'ここでじこ')).toEqual(['じこ']);
});

test('ignores two hiragana inside an unknown word', () => {
  expect(tokenize('じこ', 'ふじこ')).toEqual([]);
});

import { joinJapanesePhrases } from './joinJapanesePhrases';

const showJoiners = (text: string) => joinJapanesePhrases(text).replaceAll('\u2060', '_');

test('a line can break only between phrases', () => {
  expect(showJoiners('安全な場所に車を停めます。')).toBe('安_全_な場_所_に車_を停_め_ま_す_。');
});

test.each(['取り付け', '閉じ込め', '使い方', 'けが人', 'ご注意'])('%s is one word', (word) => {
  expect(showJoiners(`運転する前に${word}を確かめます。`)).toContain(`に${[...word].join('_')}_を確`);
});

test('a long run of hiragana can break before its verb', () => {
  expect(showJoiners('録画されないことがあります。')).toContain('こ_と_があ_り');
});

test('a number stays with its counter and keeps its digits adjacent', () => {
  expect(showJoiners('けが人がいるときは119番に通報します。')).toContain('119_番_に');
});

test('a newline is kept as it is', () => {
  expect(showJoiners('端末が高温です\nカメラを停止します')).toContain('す\nカ');
});

test('a surrogate pair is not split', () => {
  expect(joinJapanesePhrases('𠮷田さんの車が道路に停まっています。')).toContain('𠮷');
});

test('a short label is unchanged', () => {
  expect(joinJapanesePhrases('メニュー')).toBe('メニュー');
});

test('English is unchanged', () => {
  expect(joinJapanesePhrases('Never watch the phone while driving.')).toBe(
    'Never watch the phone while driving.',
  );
});

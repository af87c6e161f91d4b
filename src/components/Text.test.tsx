import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

const SENTENCE = '安全な場所に車を停めます。';

test('Japanese text is drawn with word joiners', () => {
  render(<Text>{SENTENCE}</Text>);
  expect(screen.getByText(/安\u2060全/)).toBeOnTheScreen();
});

test('a screen reader gets Japanese text without word joiners', () => {
  render(<Text>{SENTENCE}</Text>);
  expect(screen.getByLabelText(SENTENCE)).toBeOnTheScreen();
});

test('text that can be copied has no word joiners', () => {
  render(<Text selectable>{SENTENCE}</Text>);
  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

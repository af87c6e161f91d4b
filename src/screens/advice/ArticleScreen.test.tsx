import { act, fireEvent, screen } from '@testing-library/react-native';
import { getArticle } from '../../content/advice/getArticle';
import { getArticles } from '../../content/advice/getArticles';
import { renderScreen } from '../../testing/renderScreen';
import { ArticleScreen } from './ArticleScreen';
import { getArticleIcon } from './getArticleIcon';

const pressCall = (name: RegExp) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('shows the title and the whole body', async () => {
  const { title, body } = getArticle('puncture');
  await renderScreen(<ArticleScreen articleId="puncture" />);
  for (const text of [title.en, body.en.firstAction, ...body.en.steps, ...body.en.warnings]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('numbers the steps for screen readers', async () => {
  await renderScreen(<ArticleScreen articleId="jump-start" />);
  expect(screen.getByLabelText(/^Step 1\. Red lead/)).toBeOnTheScreen();
});

test.each([
  [/^Call Police/, 'tel:110'],
  [/^Call Road emergency line/, 'tel:%239910'],
  [/^Call JAF/, 'tel:0570008139'],
])('%s opens the dialler with %s', async (name, expectedUrl) => {
  const { devices } = await renderScreen(<ArticleScreen articleId="expressway-breakdown" />);
  await pressCall(name);
  expect(devices.externalApps.openedUrls).toEqual([expectedUrl]);
});

test('repeats a call above the steps when it is the first action', async () => {
  await renderScreen(<ArticleScreen articleId="first-aid" />);
  expect(screen.getAllByRole('button', { name: /^Call Ambulance/ })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^Call Police/ })).toHaveLength(1);
});

test('dials the saved insurer line', async () => {
  const { devices } = await renderScreen(<ArticleScreen articleId="insurance-claim" />, {
    settings: { insurerPhone: '0120-000-000' },
  });
  await pressCall(/^Call Your insurer/);
  expect(devices.externalApps.openedUrls).toEqual(['tel:0120000000']);
});

test('says where to find the insurer line when none is saved', async () => {
  await renderScreen(<ArticleScreen articleId="insurance-claim" />);
  expect(screen.getByText(/on your policy/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('keeps the number readable when there is no dialler', async () => {
  const { devices } = await renderScreen(<ArticleScreen articleId="road-rage" />);
  devices.externalApps.error = new Error('No application handles tel: URLs.');
  await pressCall(/^Call Police/);
  expect(screen.getByRole('alert')).toHaveTextContent(/Dial 110/);
  expect(screen.getByText('110')).toBeOnTheScreen();
});

test('opens a source in the browser', async () => {
  const { devices } = await renderScreen(<ArticleScreen articleId="vehicle-fire" />);
  fireEvent.press(screen.getByRole('link', { name: 'JAF: vehicle fires' }));
  expect(devices.externalApps.openedUrls).toEqual(['https://jaf.or.jp/common/attention/fire']);
});

test('disables the sources while offline', async () => {
  await renderScreen(<ArticleScreen articleId="vehicle-fire" />, {
    arrange: ({ devices }) => devices.status.isOnline.set(false),
  });
  expect(screen.getByRole('link')).toBeDisabled();
});

test('says so when an article has no source', async () => {
  await renderScreen(<ArticleScreen articleId="lost-key" />);
  expect(screen.getByText(/not been compared with official guidance/)).toBeOnTheScreen();
});

test('every article has an icon', () => {
  expect(() => getArticles().forEach(getArticleIcon)).not.toThrow();
});

import { createNavigation } from './createNavigation';

test('pushing the top route again opens no second screen', () => {
  const navigation = createNavigation();
  navigation.push({ name: 'tripDetail', tripId: 'a' });
  navigation.push({ name: 'tripDetail', tripId: 'a' });
  expect(navigation.getState().stack).toHaveLength(1);
});

test('the same screen with other fields is pushed', () => {
  const navigation = createNavigation();
  navigation.push({ name: 'article', articleId: 'a' });
  navigation.push({ name: 'article', articleId: 'b' });
  expect(navigation.getState().stack).toHaveLength(2);
});

test('replace changes only the top route', () => {
  const navigation = createNavigation();
  navigation.push({ name: 'storage' });
  navigation.push({ name: 'licences' });
  navigation.replace({ name: 'diagnostics' });
  expect(navigation.getState().stack).toEqual([{ name: 'storage' }, { name: 'diagnostics' }]);
});

test('selecting a tab closes the screens above the tabs', () => {
  const navigation = createNavigation();
  navigation.push({ name: 'storage' });
  navigation.selectTab('history');
  expect(navigation.getState()).toEqual({ tab: 'history', stack: [] });
});

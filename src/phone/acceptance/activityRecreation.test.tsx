import { screen } from '@testing-library/react-native';
import { launchApp, launchDrive } from '../testing/launchApp';

test('a drive continues on its screen after Android recreates the activity', async () => {
  const app = await launchDrive('android');
  await app.recreateActivity();
  await app.stopDrive();
  expect(app.readLatestTrip().state).toBe('finished');
});

test('a drive keeps the recreated activity awake', async () => {
  const app = await launchDrive('android');
  await app.recreateActivity();
  expect(app.phone.screen.isKeptAwake).toBe(true);
});

test('the recreated activity shows the newly chosen language', async () => {
  const app = await launchApp('android');
  await app.completeFirstLaunch();
  app.phone.system.languageCodes = ['ja'];
  await app.recreateActivity();
  expect(screen.getByRole('tab', { name: 'ホーム' })).toBeTruthy();
});

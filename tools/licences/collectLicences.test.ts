import { join } from 'node:path';
import bundledLicences from '../../src/screens/menu/licences/licences.json';
import { collectLicences } from './collectLicences';

test('the bundled licences match the installed dependencies (update them with npm run licences)', () => {
  expect(bundledLicences).toEqual(collectLicences(join(__dirname, '..', '..')));
});

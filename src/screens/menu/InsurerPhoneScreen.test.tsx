import { fireEvent, screen } from '@testing-library/react-native';
import { freezeAnimations } from '../../testing/freezeAnimations';
import { renderApp } from '../../testing/renderApp';
import { press } from '../../testing/userActions';

beforeAll(freezeAnimations);

async function typeNumber(text: string, insurerPhone: string | null = null) {
  const services = await renderApp({
    settings: { insurerPhone },
    arrange: ({ navigation }) => navigation.push({ name: 'insurerPhone' }),
  });
  fireEvent.changeText(screen.getByLabelText('Phone number'), text);
  return services;
}

test('a pasted full-width number is saved in its plain form, and the form closes', async () => {
  const { navigation, storage } = await typeNumber('０１２０ー１２３ー４５６');
  await press('Save');
  expect(storage.settings.getState().insurerPhone).toBe('0120-123-456');
  expect(navigation.getState().stack).toEqual([]);
});

test.each([
  ['call 0120', /digits only/],
  ['0120#123456', /only come at the start/],
  ['+1 202 555 0100', /number in Japan/],
  ['1234-5678', /area code/],
  ['0120-123', /digits are missing/],
  ['0120-123-456-789', /too many digits/],
])('"%s" is refused with its reason and stays in the field', async (text, reason) => {
  await typeNumber(text);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(reason);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(text);
});

test('saving an empty field removes the number', async () => {
  const { storage } = await typeNumber('', '#8139');
  await press('Save');
  expect(storage.settings.getState().insurerPhone).toBeNull();
});

test('a failed save keeps the form and the text', async () => {
  const { devices } = await typeNumber('#8139');
  devices.keyValues.writeError = new Error('ENOSPC');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('#8139');
});

test('going back with unsaved text asks first, and Keep editing keeps it', async () => {
  const { navigation } = await typeNumber('0120');
  await press('Back');
  await press('Keep editing');
  expect(navigation.getState().stack).toEqual([{ name: 'insurerPhone' }]);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0120');
});

test('Discard closes the form and keeps the saved number', async () => {
  const { navigation, storage } = await typeNumber('0120', '#8139');
  await press('Back');
  await press('Discard');
  expect(navigation.getState().stack).toEqual([]);
  expect(storage.settings.getState().insurerPhone).toBe('#8139');
});

test('going back without a change asks nothing', async () => {
  const { navigation } = await typeNumber('#8139', '#8139');
  await press('Back');
  expect(navigation.getState().stack).toEqual([]);
});

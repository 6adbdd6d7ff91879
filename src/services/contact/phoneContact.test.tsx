import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { phoneContact } from './phoneContact';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

const SALES = '+44 7700 900123';
const openURL = jest.spyOn(Linking, 'openURL');

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
  // What a phone answers although the app is there.
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
});

test.each([
  'Popescu & Fiii #4',
  'Bl. 4/A',
  '<script>alert(1)</script>',
  'ăâîșț',
  'Șantier 🧱',
  '5% + 2 × 120×80\n%26?text=x',
])('WhatsApp receives %j whole', async (text) => {
  await expect(phoneContact.openWhatsApp(SALES, text)).resolves.toBe('opened');

  const [link] = openURL.mock.lastCall;
  const [, encoded] = link.match(/^whatsapp:\/\/send\?phone=447700900123&text=([\w%.()]+)$/);
  expect(decodeURIComponent(encoded)).toBe(text);
});

test('a phone without WhatsApp says so', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(phoneContact.openWhatsApp(SALES, 'Hello')).resolves.toBe('unavailable');
});

test('the dialler opens on the international number', async () => {
  await expect(phoneContact.call(SALES)).resolves.toBe('opened');
  expect(openURL.mock.calls).toEqual([['tel:+447700900123']]);
});

test('a device without a dialler says so', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(phoneContact.call(SALES)).resolves.toBe('unavailable');
});

test('a simulator that answers false has no dialler either', async () => {
  openURL.mockResolvedValue(false);
  await expect(phoneContact.call(SALES)).resolves.toBe('unavailable');
});

test('copied text reaches the clipboard as it is', async () => {
  await phoneContact.copy('Popescu & Fiii #4\năâîșț 🧱');
  expect(Clipboard.setString).toHaveBeenCalledWith('Popescu & Fiii #4\năâîșț 🧱');
});

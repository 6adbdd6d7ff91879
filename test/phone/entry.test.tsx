import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking, View } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '7.8.9' }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/quote.pdf' })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(() => new Promise(() => undefined)) }));

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, provideRoot] = register.mock.calls.at(-1);

const SLOW = { timeout: 20_000 };
const find = (testId) => screen.findByTestId(testId, {}, SLOW);
const see = (text) => screen.findByText(text, {}, SLOW);
const type = async (testId, text) => fireEvent.changeText(await find(testId), text);

async function tap(...testIds) {
  for (const testId of testIds) {
    const target = await find(testId);
    await act(async () => fireEvent.press(target));
  }
}

function launch() {
  const Root = provideRoot();
  render(<Root />);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  // The dropdown opens only once its place on the screen is known.
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((answer) => answer(10, 100, 90, 48));
  await AsyncStorage.clear();
});

afterEach(async () => {
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(console.error).not.toHaveBeenCalled();
});

test('registers under the name that the native projects ask for', () => {
  expect(appName).toBe('Zidar');
});

test('a customer goes from a wall to a quote request', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200, json: async () => ({ lat: 45, lng: 21, distanceKm: 100 }) });
  launch();
  await tap('role-customer', 'add-product', 'product-wall-20', 'measure');
  await type('wall-length', '5');
  await type('wall-height', '2,6');
  await tap('use-area', 'pallet-size', 'option-120x120');
  expect(await find('pallets')).toHaveTextContent(/1 full pallet \+ 58 loose/);

  await tap('open-pallets', 'fill-pallet', 'back', 'open-shipping');
  await type('address', 'Lugoj');
  await tap('compute-shipping');
  expect(await find('estimate')).toHaveTextContent(/500\.00 RON/);
  expect(fetch).toHaveBeenCalledWith('http://localhost:3000/shipping/estimate', expect.anything());

  await tap('back', 'open-summary', 'whatsapp', 'call');
  expect(Linking.openURL.mock.calls.map(([link]) => decodeURIComponent(link))).toEqual([
    expect.stringMatching(
      /^whatsapp:\/\/send\?phone=447700900123.*Wall block 20 – 144 pc, 2 × 120×120.*Lugoj$/s,
    ),
    'tel:+447700900123',
  ]);
});

test('a warehouse prices and saves an order, and finds it after a restart', async () => {
  launch();
  await tap('role-warehouse', 'tab-settings');
  expect(await find('version')).toHaveTextContent(/7\.8\.9/);
  await tap('open-price-list', 'vat-19');
  await type('price-wall-20', '5');
  await tap('back', 'tab-calculator', 'add-product', 'product-wall-20');
  await type('quantity', '100');
  await tap('save-order');
  await type('client-label', 'Site A');
  await tap('confirm');
  await see('Saved');
  await act(() => jest.advanceTimersByTimeAsync(100));

  screen.unmount();
  launch();
  expect(await find('order')).toHaveTextContent(/Site A595\.00 RON/);
});

test('a failed PDF says so, a double tap makes one, and a share that never settles blocks nothing', async () => {
  const aMomentLater = () => act(() => jest.advanceTimersByTimeAsync(1000));
  launch();
  generatePDF.mockRejectedValueOnce(new Error('The conversion failed'));
  await tap('role-customer', 'add-product', 'product-wall-20', 'open-summary', 'pdf');
  await see(/The PDF could not be made/);

  await aMomentLater();
  await tap('pdf', 'pdf');
  await aMomentLater();
  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(await find('pdf')).not.toBeBusy();
  expect(screen.queryByTestId('toast')).toBeNull();

  await tap('pdf');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(2));
});

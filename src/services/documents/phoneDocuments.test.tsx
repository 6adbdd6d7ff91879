import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { createPhoneDocuments } from './phoneDocuments';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.useFakeTimers();

const request = { html: '<p>Popescu &amp; Fiii #4 ăâîșț 🧱</p>', fileName: 'Zidar-2027-01-07' };
const converted = { filePath: '/cache/quote.pdf' };
const never = () => new Promise(() => {});

let documents;

beforeEach(() => {
  generatePDF.mockReset().mockResolvedValue(converted);
  Share.open.mockReset().mockResolvedValue({ success: true });
  documents = createPhoneDocuments();
});

test('the whole document goes on white A4 with 14 mm margins, into the cache', async () => {
  await documents.createPdf(request);

  expect(generatePDF).toHaveBeenCalledWith({
    html: request.html,
    fileName: { android: 'Zidar-2027-01-07-', ios: 'Zidar-2027-01-07' }[Platform.OS],
    width: 595,
    height: 842,
    padding: Math.round((14 / 25.4) * 72),
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  expect(jest.getTimerCount()).toBe(0);
});

test('the sheet opens only when asked, with the converted file', async () => {
  const pdf = await documents.createPdf(request);
  expect(Share.open).not.toHaveBeenCalled();

  await pdf.share();
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/quote.pdf', type: 'application/pdf' }),
  );
});

test('a cancelled share is no error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  const pdf = await documents.createPdf(request);

  await expect(pdf.share()).resolves.toBeUndefined();
});

test('a sheet that cannot open is an error', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  const pdf = await documents.createPdf(request);

  await expect(pdf.share()).rejects.toThrow('not_available');
});

test('a share that never settles does not hold up the next PDF', async () => {
  Share.open.mockImplementationOnce(never);
  (await documents.createPdf(request)).share();

  await (await documents.createPdf(request)).share();
  expect(Share.open).toHaveBeenCalledTimes(2);
});

test('two requests at once are converted in turn, and each gets its own file', async () => {
  generatePDF.mockImplementation(
    ({ html }) => new Promise((resolve) => setTimeout(resolve, 1000, { filePath: `/${html}.pdf` })),
  );
  const both = Promise.all(['a', 'b'].map((html) => documents.createPdf({ ...request, html })));

  await jest.advanceTimersByTimeAsync(999);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  for (const pdf of await both) await pdf.share();
  expect(Share.open.mock.calls.map(([{ url }]) => url)).toEqual(['file:///a.pdf', 'file:///b.pdf']);
});

test('a failed conversion rejects, and the next one works', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

  await expect(documents.createPdf(request)).rejects.toThrow('PDF_WRITE_FAILED');
  await expect(documents.createPdf(request)).resolves.toHaveProperty('share');
});

test('a conversion that never answers is given up, and the next one works', async () => {
  generatePDF.mockImplementationOnce(never);
  const outcomes = Promise.allSettled([documents.createPdf(request), documents.createPdf(request)]);

  await jest.runAllTimersAsync();
  expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

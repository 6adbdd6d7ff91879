import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { DocumentService, PdfRequest } from './types';

/** In points. The library's own page is US Letter, and beige on iOS. */
const A4_PAGE = {
  width: 595,
  height: 842,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
  // 14 mm, for iOS. Android ignores this and takes the margin from the document's `@page` rule.
  padding: 40,
} as const;

/** Android gives up by itself after 30 s. iOS never reports a page that fails to load. */
const CONVERSION_TIMEOUT_MS = 35_000;

function convert({ html, fileName }: PdfRequest): Promise<PDFResult> {
  // Android appends random digits to the name, which must not run into a date or a label.
  const name = Platform.OS === 'android' ? `${fileName}-` : fileName;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF conversion did not finish.')),
      CONVERSION_TIMEOUT_MS,
    );
    // With no `directory` the file lands in the cache, from where Android can share it.
    generatePDF({ ...A4_PAGE, html, fileName: name })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function share(filePath: string): Promise<void> {
  await Share.open({ url: `file://${filePath}`, type: 'application/pdf', failOnCancel: false });
}

export function createPhoneDocuments(): DocumentService {
  // Given two conversions at once, Android rejects the second and iOS never answers the first.
  const converter = new Mutex();
  return {
    async createPdf(request) {
      const { filePath } = await converter.runExclusive(() => convert(request));
      return { share: () => share(filePath) };
    },
  };
}

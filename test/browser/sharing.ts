import { extractText, getDocumentProxy } from 'unpdf';

/** Prints the document that the app handed to the print dialog, and reads the PDF back. */
export async function printedPdf({ page }) {
  const frame = page.locator('iframe');
  const sheet = await page.context().newPage();
  await sheet.setContent(await frame.getAttribute('srcdoc'));
  const scripts = await sheet.locator('script').count();
  const drawings = await sheet.locator('svg').count();
  const pageText = await sheet.locator('body').innerText();
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return {
    bytes,
    pages,
    text: pages.join(' '),
    pageText,
    size,
    scripts,
    drawings,
    fileName: await frame.getAttribute('title'),
  };
}

/** Records the links that the app opens, and lets none of them leave the machine. */
export async function catchLinks({ page }) {
  const links = [];
  await page.exposeFunction('recordLink', (link) => links.push(new URL(link)));
  await page.addInitScript(() => {
    window.open = (link) => void window.recordLink(link);
  });
  return links;
}

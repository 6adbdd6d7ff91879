import type { Locale } from '../../utils/locale/locale';
import { pdfFileName } from '../../utils/quote/pdf/fileName';
import { quoteHtml } from '../../utils/quote/pdf/quoteHtml';
import type { CustomerQuote, Quote } from '../../utils/quote/quote';
import { whatsAppText } from '../../utils/quote/whatsAppText';
import { noticeDismissed, noticeShown } from '../notice/slice';
import type { AppThunk } from '../types';

export const readClock =
  (): AppThunk<string> =>
  (_dispatch, _getState, { device }) =>
    device.now();

/** Resolves once the file exists, without waiting for a share sheet that may never answer. */
export const sharePdf =
  (quote: Quote, locale: Locale): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { documents }) => {
    const request = { html: quoteHtml(quote, locale), fileName: pdfFileName(quote, locale) };
    dispatch(noticeDismissed());
    try {
      const file = await documents.createPdf(request);
      file.share().catch(() => dispatch(noticeShown({ message: 'summary.shareFailed' })));
    } catch {
      dispatch(noticeShown({ message: 'summary.pdfFailed', stays: true }));
    }
  };

export const requestQuote =
  (quote: CustomerQuote, locale: Locale): AppThunk<Promise<void>> =>
  async (dispatch, getState, { contact }) => {
    const text = whatsAppText(quote, locale);
    const number = getState().manufacturer.contact.whatsappNumber;
    if ((await contact.openWhatsApp(number, text)) === 'opened') return;
    const action = { kind: 'copy', text } as const;
    dispatch(noticeShown({ message: 'summary.noWhatsApp', action, stays: true }));
  };

export const callSales =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { contact }) => {
    const number = getState().manufacturer.contact.salesPhone;
    if ((await contact.call(number)) === 'opened') return;
    const action = { kind: 'copy', text: number } as const;
    dispatch(
      noticeShown({ message: 'summary.noDialler', values: { number }, action, stays: true }),
    );
  };

export const copyText =
  (text: string): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { contact }) =>
    contact.copy(text).then(
      () => dispatch(noticeShown({ message: 'summary.copied' })),
      () =>
        dispatch(noticeShown({ message: 'summary.copyFailed', action: { kind: 'copy', text } })),
    );

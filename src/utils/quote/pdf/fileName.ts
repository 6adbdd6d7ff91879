import moment from 'moment';
import type { Locale } from '../../locale/locale';
import { fold } from '../../text/clean';
import type { Quote } from '../quote';

const MAX_LABEL_PART = 40;

/** ASCII letters, digits and dashes only: Android refuses a slash, and mail apps mangle the rest. */
export function pdfFileName(quote: Quote, { t }: Locale): string {
  const label = quote.role === 'warehouse' ? quote.clientLabel.slice(0, MAX_LABEL_PART) : '';
  const day = moment(quote.date).format('YYYY-MM-DD');
  return fold(`Zidar ${t(`quote.title.${quote.role}`)} ${label} ${day}`).replace(
    /[^a-z0-9]+/g,
    '-',
  );
}

import { digitsOf, encodeText, telLink } from '../../src/services/contact/links';
import type { ContactService, OpenResult } from '../../src/services/contact/types';

async function open(available: boolean, link: string): Promise<OpenResult> {
  if (!available) return 'unavailable';
  window.open(link, '_blank', 'noopener');
  return 'opened';
}

export function createBrowserContact(device: {
  hasWhatsApp: boolean;
  hasDialler: boolean;
}): ContactService {
  return {
    openWhatsApp: (number, text) =>
      open(device.hasWhatsApp, `https://wa.me/${digitsOf(number)}?text=${encodeText(text)}`),
    call: (number) => open(device.hasDialler, telLink(number)),
    copy: (text) => navigator.clipboard.writeText(text),
  };
}

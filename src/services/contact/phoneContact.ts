import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { telLink, whatsAppAppLink } from './links';
import type { ContactService, OpenResult } from './types';

/** Tries the link outright, since `canOpenURL` can deny an app that is installed. */
async function open(link: string): Promise<OpenResult> {
  try {
    // The iOS simulator has no dialler, and answers false where a device rejects.
    const opened: unknown = await Linking.openURL(link);
    return opened === false ? 'unavailable' : 'opened';
  } catch {
    return 'unavailable';
  }
}

export const phoneContact: ContactService = {
  openWhatsApp: (number, text) => open(whatsAppAppLink(number, text)),
  call: (number) => open(telLink(number)),
  copy: async (text) => Clipboard.setString(text),
};

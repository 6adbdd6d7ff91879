import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { bundledFiles } from '../src/db/manufacturer/bundled';
import { createHttpShipping } from '../src/services/shipping/httpShipping';
import type { Services } from '../src/services/types';
import { nameDropdownDialogs } from './nameDropdownDialogs';
import { createBrowserContact } from './standIns/browserContact';
import { browserDevice } from './standIns/browserDevice';
import { browserDocuments, failingDocuments } from './standIns/browserDocuments';
import { fixedShipping } from './standIns/fixedShipping';

// The page's query string switches stand-ins and failures on. docs/architecture.md lists them.
const switches = new URLSearchParams(location.search);

function pickShipping(): Services['shipping'] {
  if (switches.get('shipping') === 'none') return null;
  return switches.get('shipping') === 'stand-in'
    ? fixedShipping
    : createHttpShipping(location.origin);
}

const services: Services = {
  contact: createBrowserContact({
    hasWhatsApp: switches.get('whatsapp') !== 'missing',
    hasDialler: switches.get('dialler') !== 'missing',
  }),
  device: browserDevice,
  documents: switches.get('pdf') === 'failing' ? failingDocuments : browserDocuments,
  shipping: pickShipping(),
  storage: AsyncStorage,
};

nameDropdownDialogs();
createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} files={bundledFiles} />,
);

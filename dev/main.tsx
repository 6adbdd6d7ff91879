import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { browserDevice } from './standIns/browserDevice';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={{ device: browserDevice }} />,
);

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { bundledFiles } from './src/db/manufacturer/bundled';
import { phoneContact } from './src/services/contact/phoneContact';
import { createPhoneDevice } from './src/services/device/phoneDevice';
import { createPhoneDocuments } from './src/services/documents/phoneDocuments';
import { createHttpShipping } from './src/services/shipping/httpShipping';

// A debug build asks the developer's own server. The app opens only on a config that passes its
// check, which holds shippingUrl to https.
const shippingUrl = __DEV__ ? 'http://localhost:3000' : bundledFiles.config.shippingUrl;

const services = {
  contact: phoneContact,
  device: createPhoneDevice(),
  documents: createPhoneDocuments(),
  shipping: shippingUrl ? createHttpShipping(shippingUrl) : null,
  storage: AsyncStorage,
};

AppRegistry.registerComponent(
  name,
  () => () => createElement(App, { services, files: bundledFiles }),
);

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createPhoneDevice } from './src/services/device/phoneDevice';

const services = { device: createPhoneDevice() };

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));

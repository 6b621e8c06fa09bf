import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@ui/app/App';

import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

// Created before any component, because a notification can start the process without a screen.
const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);

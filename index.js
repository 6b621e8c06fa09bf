import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@ui/app/App';

import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';
import { FatalErrorBoundary } from './src/native/errors/FatalErrorBoundary';
import { startErrorReporter } from './src/native/errors/startErrorReporter';

// Metro evaluates an import at its first use, so this also covers an error in the other modules.
const errorReporter = startErrorReporter();

// Created before any component, because a notification can start the process without a screen.
const services = createNativeServices(errorReporter);

function Root() {
  return createElement(FatalErrorBoundary, null, createElement(App, { services }));
}

AppRegistry.registerComponent(appName, () => Root);

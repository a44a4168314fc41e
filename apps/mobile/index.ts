import './src/theme/unistyles';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { registerWidgetTask } from './src/device/androidWidgets';
import { nativeDevice } from './src/device/nativeDevice';
import { startAppServices, type AppServices } from './src/state/appServices';

let services: AppServices | undefined;

// Android also loads this file to redraw the widget, which must open no storage or socket.
function getServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  services ??= startAppServices(apiUrl, nativeDevice);
  return services;
}

registerRootComponent(() => createElement(App, { services: getServices() }));
registerWidgetTask();

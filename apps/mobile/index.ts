import './src/theme/unistyles';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { nativeDevice } from './src/device/nativeDevice';
import { startAppServices } from './src/state/appServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = startAppServices(apiUrl, nativeDevice);
registerRootComponent(() => createElement(App, { services }));

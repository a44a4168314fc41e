import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import '../index';
import { startAppServices } from '../src/state/appServices';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('../App', () => ({ App: () => null }));
jest.mock('../src/device/androidWidgets', () => ({ registerWidgetTask: jest.fn() }));
jest.mock('../src/device/nativeDevice', () => ({ nativeDevice: {} }));
jest.mock('../src/state/appServices', () => ({ startAppServices: jest.fn(() => ({})) }));

const startCountAfterLoad = jest.mocked(startAppServices).mock.calls.length;

it("starts no service when it is only loaded, as for the widget's headless task", () => {
  expect(startCountAfterLoad).toBe(0);
});

it('starts the services once when the root component mounts twice', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.minuta.example';
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(createElement(Root)).unmount();

  render(createElement(Root));

  expect(startAppServices).toHaveBeenCalledTimes(1);
});

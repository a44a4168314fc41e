import { setMaxListeners } from 'node:events';

import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

declare const nodeNetworkGlobals: object;

Object.assign(globalThis, nodeNetworkGlobals);
configure({ asyncUtilTimeout: 30_000 });
fc.configureGlobal({ seed: 1 });
// Every feature listens to its session's AbortSignal, and Node warns from 11 listeners on.
setMaxListeners(50);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest setup file is broken. With these sizes it renders about 60 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 3000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 50 }),
  };
});

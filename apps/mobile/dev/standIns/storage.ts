import { createMMKV } from 'react-native-mmkv';

import type { DeviceStorage } from '../../src/device/storage';

/** Unencrypted localStorage. */
export const browserStorage: DeviceStorage = {
  secrets: createMMKV({ id: 'secrets' }),
  openStorage: (id) => createMMKV({ id }),
};

import { createTestDialogs } from './device/dialogs';
import { createTestNetwork } from './device/network';
import { createTestStorage } from './device/storage';
import { createTestSystem } from './device/system';
import { NativeDatePicker } from '../../src/device/DatePicker';
import type { Device } from '../../src/device/Device';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone whose storage outlives the app, so that a test can restart the app on it. */
export function createTestDevice() {
  return {
    storage: createTestStorage(),
    network: createTestNetwork(),
    system: createTestSystem(),
    dialogs: createTestDialogs(),
    DatePicker: NativeDatePicker,
  } satisfies Device;
}

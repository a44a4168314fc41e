import { NativeDatePicker } from './DatePicker';
import type { Device } from './Device';
import { nativeDialogs } from './dialogs';
import { nativeNetwork } from './network';
import { nativeStorage } from './storage';
import { nativeSystem } from './system';

export const nativeDevice: Device = {
  storage: nativeStorage,
  network: nativeNetwork,
  system: nativeSystem,
  dialogs: nativeDialogs,
  DatePicker: NativeDatePicker,
};

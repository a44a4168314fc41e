import { BrowserDatePicker } from './standIns/DatePicker';
import { browserDialogs } from './standIns/dialogs';
import { browserNetwork } from './standIns/network';
import { browserStorage } from './standIns/storage';
import type { Device } from '../src/device/Device';
import { nativeSystem } from '../src/device/system';

export const previewDevice: Device = {
  storage: browserStorage,
  network: browserNetwork,
  system: nativeSystem,
  dialogs: browserDialogs,
  DatePicker: BrowserDatePicker,
};

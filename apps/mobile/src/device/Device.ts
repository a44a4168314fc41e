import type { ComponentType } from 'react';

import type { DatePickerProps } from './DatePicker';
import type { Dialogs } from './dialogs';
import type { Network } from './network';
import type { DeviceStorage } from './storage';
import type { System } from './system';

/**
 * The phone's capabilities, which an entry point hands to App. Other modules import only types
 * from this directory, because its values load native modules.
 */
export type Device = {
  storage: DeviceStorage;
  network: Network;
  system: System;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
};

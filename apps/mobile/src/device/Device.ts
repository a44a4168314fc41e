import type { ComponentType } from 'react';

import type { AudioFiles } from './audioFiles';
import type { Calendar } from './calendar';
import type { DatePickerProps } from './DatePicker';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { HostedLogin } from './hostedLogin';
import type { Links } from './links';
import type { LiveActivity } from './liveActivity';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Player } from './player';
import type { Sharing } from './sharing';
import type { Shortcuts } from './shortcuts';
import type { DeviceStorage } from './storage';
import type { System } from './system';
import type { Widgets } from './widgets';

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
  microphone: Microphone;
  audioFiles: AudioFiles;
  player: Player;
  files: Files;
  sharing: Sharing;
  hostedLogin: HostedLogin;
  calendar: Calendar;
  liveActivity: LiveActivity;
  widgets: Widgets;
  notifications: Notifications;
  shortcuts: Shortcuts;
  links: Links;
};

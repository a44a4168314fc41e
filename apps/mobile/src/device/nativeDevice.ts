import { nativeAudioFiles } from './audioFiles';
import { nativeCalendar } from './calendar';
import { NativeDatePicker } from './DatePicker';
import type { Device } from './Device';
import { nativeDialogs } from './dialogs';
import { nativeFiles } from './files';
import { nativeHostedLogin } from './hostedLogin';
import { nativeLinks } from './links';
import { nativeLiveActivity } from './liveActivity';
import { nativeMicrophone } from './microphone';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePlayer } from './player';
import { nativeSharing } from './sharing';
import { nativeShortcuts } from './shortcuts';
import { nativeStorage } from './storage';
import { nativeSystem } from './system';
import { nativeWidgets } from './widgets';

export const nativeDevice: Device = {
  storage: nativeStorage,
  network: nativeNetwork,
  system: nativeSystem,
  dialogs: nativeDialogs,
  DatePicker: NativeDatePicker,
  microphone: nativeMicrophone,
  audioFiles: nativeAudioFiles,
  player: nativePlayer,
  files: nativeFiles,
  sharing: nativeSharing,
  hostedLogin: nativeHostedLogin,
  calendar: nativeCalendar,
  liveActivity: nativeLiveActivity,
  widgets: nativeWidgets,
  notifications: nativeNotifications,
  shortcuts: nativeShortcuts,
  links: nativeLinks,
};

import { browserAudioFiles } from './standIns/audioFiles';
import { browserCalendar } from './standIns/calendar';
import { BrowserDatePicker } from './standIns/DatePicker';
import { browserDialogs } from './standIns/dialogs';
import { browserFiles } from './standIns/files';
import { browserHostedLogin } from './standIns/hostedLogin';
import { browserLinks } from './standIns/links';
import { browserLiveActivity } from './standIns/liveActivity';
import { browserMicrophone } from './standIns/microphone';
import { browserNetwork } from './standIns/network';
import { browserNotifications } from './standIns/notifications';
import { browserPlayer } from './standIns/player';
import { browserSharing } from './standIns/sharing';
import { browserShortcuts } from './standIns/shortcuts';
import { browserStorage } from './standIns/storage';
import { browserSystem } from './standIns/system';
import { browserWidgets } from './standIns/widgets';
import type { Device } from '../src/device/Device';

export const previewDevice: Device = {
  storage: browserStorage,
  network: browserNetwork,
  system: browserSystem,
  dialogs: browserDialogs,
  DatePicker: BrowserDatePicker,
  microphone: browserMicrophone,
  audioFiles: browserAudioFiles,
  player: browserPlayer,
  files: browserFiles,
  sharing: browserSharing,
  hostedLogin: browserHostedLogin,
  calendar: browserCalendar,
  liveActivity: browserLiveActivity,
  widgets: browserWidgets,
  notifications: browserNotifications,
  shortcuts: browserShortcuts,
  links: browserLinks,
};

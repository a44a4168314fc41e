import { createTestAudioFiles } from './device/audioFiles';
import { createTestCalendar } from './device/calendar';
import { createTestDialogs } from './device/dialogs';
import { createTestFiles } from './device/files';
import { createTestHostedLogin } from './device/hostedLogin';
import { createTestLinks } from './device/links';
import { createTestLiveActivity } from './device/liveActivity';
import { createTestMicrophone } from './device/microphone';
import { createTestNetwork } from './device/network';
import { createTestNotifications } from './device/notifications';
import { createTestPlayer } from './device/player';
import { createTestSharing } from './device/sharing';
import { createTestShortcuts } from './device/shortcuts';
import { createTestStorage } from './device/storage';
import { createTestSystem } from './device/system';
import { createTestWidgets } from './device/widgets';
import { NativeDatePicker } from '../../src/device/DatePicker';
import type { Device } from '../../src/device/Device';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone whose storage outlives the app, so that a test can restart the app on it. */
export function createTestDevice() {
  const audioFiles = createTestAudioFiles();
  return {
    storage: createTestStorage(),
    network: createTestNetwork(),
    system: createTestSystem(),
    dialogs: createTestDialogs(),
    DatePicker: NativeDatePicker,
    microphone: createTestMicrophone(audioFiles),
    audioFiles,
    player: createTestPlayer(),
    files: createTestFiles(),
    sharing: createTestSharing(),
    hostedLogin: createTestHostedLogin(),
    calendar: createTestCalendar(),
    liveActivity: createTestLiveActivity(),
    widgets: createTestWidgets(),
    notifications: createTestNotifications(),
    shortcuts: createTestShortcuts(),
    links: createTestLinks(),
  } satisfies Device;
}

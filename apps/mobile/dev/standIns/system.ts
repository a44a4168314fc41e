import { nativeSystem, type System } from '../../src/device/system';

export const browserSystem: System = {
  ...nativeSystem,
  openSettings: async () => window.alert("Change the permission in the browser's site settings."),
};

import { Platform } from 'react-native';

/** The shortcuts are declared at build time, in plugins/, and reach the app as deep links. */
export type Shortcuts = {
  /** Whether the system's assistant knows their phrases. Otherwise they are on the app's icon. */
  hasVoicePhrases: boolean;
};

export const nativeShortcuts: Shortcuts = { hasVoicePhrases: Platform.OS === 'ios' };

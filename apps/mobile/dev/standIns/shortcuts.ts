import type { Shortcuts } from '../../src/device/shortcuts';

export const browserShortcuts: Shortcuts = { hasVoicePhrases: true };

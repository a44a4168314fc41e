import type { Shortcuts } from '../../../src/device/shortcuts';

export function createTestShortcuts(): Shortcuts {
  return { hasVoicePhrases: true };
}

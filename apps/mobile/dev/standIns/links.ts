import type { Links } from '../../src/device/links';

// In a browser React Navigation follows the address bar itself.
export const browserLinks: Links = { watchUrls: () => {} };

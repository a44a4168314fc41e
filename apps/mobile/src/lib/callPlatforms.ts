import { extractHost } from './urls';

const PLATFORMS = [
  { name: 'Google Meet', domains: ['meet.google.com'] },
  { name: 'Microsoft Teams', domains: ['teams.microsoft.com', 'teams.live.com'] },
  { name: 'Zoom', domains: ['zoom.us', 'zoom.com', 'zoomgov.com'] },
  { name: 'Jitsi', domains: ['meet.jit.si', '8x8.vc'] },
  { name: 'Webex', domains: ['webex.com'] },
  { name: 'Whereby', domains: ['whereby.com'] },
];

/** Returns the name of the service that hosts callUrl, or its host when that is unknown. */
export function getPlatformName(callUrl: string): string {
  const host = extractHost(callUrl);
  const isHostIn = (domain: string) => host === domain || host.endsWith(`.${domain}`);
  return PLATFORMS.find(({ domains }) => domains.some(isHostIn))?.name ?? host;
}

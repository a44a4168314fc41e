import { getPlatformName } from '../../src/lib/callPlatforms';

it.each([
  ['https://meet.google.com/abc-defg-hij', 'Google Meet'],
  ['https://alder.zoom.us/j/123', 'Zoom'],
  ['https://zoom.us.calls.example/j/123', 'zoom.us.calls.example'],
])('names the platform of %s', (callUrl, expectedName) => {
  expect(getPlatformName(callUrl)).toBe(expectedName);
});

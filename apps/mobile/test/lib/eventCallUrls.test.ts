import fc from 'fast-check';

import { findCallUrl, removeUrls } from '../../src/lib/eventCallUrls';

const MEET_URL = 'https://meet.google.com/abc-defg-hij';
const ZOOM_URL = 'https://us02web.zoom.us/j/81234567890?pwd=aBc.1&from=addon';
const TEAMS_URL =
  'https://teams.microsoft.com/l/meetup-join/19%3ameeting_Zm9v%40thread.v2/0?context=%7b%22Tid%22%3a%221%22%7d';

const findInNotes = (notes: string) => findCallUrl({ url: null, location: null, notes });
const buildSafeLink = (url: string) =>
  `https://eur03.safelinks.protection.outlook.com/ap/t-1/?url=${encodeURIComponent(url)}&data=05`;

it.each([
  MEET_URL,
  ZOOM_URL,
  TEAMS_URL,
  'https://teams.live.com/meet/9312345678?p=abc',
  'https://meet.jit.si/AlderRenewal',
  'https://meet.alder.example/renewal',
  'https://alder.webex.com/alder/j.php?MTID=m123',
])('finds %s in a sentence', (url) => {
  expect(findInNotes(`Join us (${url}).`)).toBe(url);
});

it.each(['url', 'location', 'notes'])('finds the link in the %s field', (fieldName) => {
  const texts = { url: null, location: null, notes: null, [fieldName]: MEET_URL };

  expect(findCallUrl(texts)).toBe(MEET_URL);
});

it.each([
  ['an HTML attribute', `<a href="${ZOOM_URL.replace('&', '&amp;')}">Join</a>`, ZOOM_URL],
  ['HTML text', `<p>${MEET_URL}&nbsp;today<br></p>`, MEET_URL],
  ['angle brackets', `Join the meeting now<${TEAMS_URL}>`, TEAMS_URL],
  ['an Outlook safe link', buildSafeLink(TEAMS_URL), TEAMS_URL],
  [
    'a Google redirect',
    `https://www.google.com/url?q=${encodeURIComponent(ZOOM_URL)}&sa=D`,
    ZOOM_URL,
  ],
  ['text without a scheme', 'meet.google.com/abc-defg-hij', MEET_URL],
])('reads the link from %s', (_name, notes, expectedUrl) => {
  expect(findInNotes(notes)).toBe(expectedUrl);
});

it.each([
  'https://aka.ms/JoinTeamsMeeting?omkt=en-US',
  'https://dialin.teams.microsoft.com/1b2c?id=123',
  'https://teams.microsoft.com/meetingOptions/?organizerId=1',
  'https://tel.meet/abc-defg-hij?pin=123',
  'https://meet.google.com/tel/abc-defg-hij?pin=123',
  'https://support.google.com/a/users/answer/9282720',
  'https://us02web.zoom.us/u/kabc',
  'https://meet.jit.si/static/dialInInfo.html?room=AlderRenewal',
  'https://zoom.us.alder.example/j/123',
  'https://docs.alder.example/agenda',
])('skips %s, which joins no call', (otherUrl) => {
  expect(findInNotes(`${otherUrl}\n${ZOOM_URL}`)).toBe(ZOOM_URL);
});

it('returns an https link or null wherever the notes are truncated', () => {
  const notes = `Join<${buildSafeLink(TEAMS_URL)}>`;

  fc.assert(
    fc.property(fc.nat(notes.length), fc.string(), (length, suffix) => {
      const url = findInNotes(notes.slice(0, length) + suffix);
      expect(url === null || url.startsWith('https://')).toBe(true);
    }),
  );
});

it.each([
  [ZOOM_URL, ''],
  [`${ZOOM_URL}; Room 2`, 'Room 2'],
  [`Rua Augusta 1, Lisboa, ${MEET_URL}`, 'Rua Augusta 1, Lisboa'],
])('keeps only the place of the location %s', (location, expectedLocation) => {
  expect(removeUrls(location)).toBe(expectedLocation);
});

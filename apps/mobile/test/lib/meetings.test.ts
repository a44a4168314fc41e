import { findBotRefusal, hasReview, partitionMeetings } from '../../src/lib/meetings';
import { buildRecord } from '../support/records';

const NOW = '2027-01-11T12:00:00.000Z';
const CALL_URL = 'https://call-room.localhost/guest';

describe('findBotRefusal', () => {
  it.each([
    [null, 'link_required'],
    ['http://call-room.localhost/guest', 'https_required'],
    ['call-room.localhost/guest', 'https_required'],
    ['https://', 'https_required'],
    ['HTTPS://call-room.localhost/guest', null],
  ])('gives for the link %s: %s', (callUrl, expectedRefusal) => {
    expect(findBotRefusal({ callUrl, startsAt: NOW }, NOW)).toBe(expectedRefusal);
  });

  it.each([
    ['2027-01-10T11:59:59.999Z', 'too_old'],
    ['2027-01-10T12:00:00.000Z', null],
    ['2027-02-01T12:00:00.000Z', null],
  ])('gives for the start %s: %s', (startsAt, expectedRefusal) => {
    expect(findBotRefusal({ callUrl: CALL_URL, startsAt }, NOW)).toBe(expectedRefusal);
  });
});

describe('partitionMeetings', () => {
  const buildMeeting = (time: string) =>
    buildRecord('meeting', { startsAt: `2027-01-11T${time}:00.000Z` });

  it('orders both groups from now outwards', () => {
    const early = buildMeeting('08:00');
    const ended = buildMeeting('11:30');
    const running = buildMeeting('11:45');
    const future = buildMeeting('15:00');

    const groups = partitionMeetings([future, early, running, ended], NOW, new Set());

    expect(groups).toEqual({ upcoming: [running, future], past: [ended, early] });
  });

  it('counts a meeting whose audio is uploading as past', () => {
    const meeting = buildMeeting('11:45');

    expect(partitionMeetings([meeting], NOW, new Set([meeting.id])).past).toEqual([meeting]);
  });
});

it.each([
  ['ready', 1, true],
  ['failed', 1, true],
  ['failed', 0, false],
  ['processing', 1, false],
] as const)(
  'hasReview for status %s at revision %d is %s',
  (status, transcriptRevision, expected) => {
    expect(hasReview(buildRecord('meeting', { status, transcriptRevision }))).toBe(expected);
  },
);

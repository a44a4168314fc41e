import type { Summary } from '../../src/api/types';
import { searchRecords, selectServerHits } from '../../src/lib/search';
import { buildSearchIndex, type SearchHit } from '../../src/lib/searchIndex';
import { splitSearchTerms } from '../../src/lib/text';
import { buildAccountRecords } from '../support/accountRecords';
import { buildRecord } from '../support/records';

type RecordLists = Parameters<typeof buildAccountRecords>[0];

function findHits(lists: RecordLists, query: string, serverHits: SearchHit[] = []): SearchHit[] {
  const index = buildSearchIndex(buildAccountRecords(lists));
  return searchRecords(index, splitSearchTerms(query), serverHits).flatMap((group) => group.hits);
}

describe('a contact', () => {
  const contact = buildRecord('contact', {
    fullName: 'João Muñoz',
    email: 'j.m@alder.example',
    notes: "Reunião: it’s 100% for A & B, says O'Neil",
  });

  it.each([
    'joao',
    'reuniao',
    'MUNOZ',
    'reun',
    'm@alder',
    '100%',
    'a & b',
    "it's",
    'o’neil',
    'alder joão',
  ])('is found by %j', (query) => {
    expect(findHits({ contact: [contact] }, query)).toMatchObject([{ id: contact.id }]);
  });

  it.each(['joao silva', '1%0', 'jo_o', '.*', '·', ' '])('is not found by %j', (query) => {
    expect(findHits({ contact: [contact] }, query)).toEqual([]);
  });
});

it('ranks title matches first, and then recent changes', () => {
  const tasks = [
    buildRecord('task', { title: 'New budget', updatedAt: '2027-01-02T00:00:00.000Z' }),
    buildRecord('task', { title: 'Old budget', updatedAt: '2027-01-01T00:00:00.000Z' }),
    buildRecord('task', { notes: 'budget', updatedAt: '2027-01-03T00:00:00.000Z' }),
  ];

  const hits = findHits({ task: [...tasks].reverse() }, 'budget');

  expect(hits.map((hit) => hit.id)).toEqual(tasks.map((task) => task.id));
});

describe('a meeting', () => {
  const meeting = buildRecord('meeting', { title: 'Pricing call' });
  const summary: Summary = {
    id: 'summary',
    ownerId: '',
    version: 1,
    updatedAt: meeting.updatedAt,
    generatedAt: meeting.updatedAt,
    meetingId: meeting.id,
    text: 'The discount was approved.',
    lines: [],
  };
  const lists = { meeting: [meeting], summary: [summary] };

  it('is found by its summary', () => {
    expect(findHits(lists, 'discount')).toMatchObject([{ type: 'meeting', id: meeting.id }]);
  });

  it('has only its transcript hit when its summary matches too', () => {
    const transcriptHit: SearchHit = { type: 'meeting', id: meeting.id, details: '', startMs: 0 };

    expect(findHits(lists, 'discount', [transcriptHit])).toEqual([transcriptHit]);
  });
});

it('reuses the index entry of an unchanged record', () => {
  const task = buildRecord('task');
  const buildEntry = () => buildSearchIndex(buildAccountRecords({ task: [task] })).task[0];

  expect(buildEntry()).toBe(buildEntry());
});

it('takes only transcript and mail hits from the server', () => {
  const item = { title: '', snippet: '' };

  const hits = selectServerHits([
    { type: 'task', hasMore: false, items: [{ ...item, id: 'task' }] },
    { type: 'meeting', hasMore: false, items: [{ ...item, id: 'transcript', startMs: 0 }] },
    { type: 'inbox_item', hasMore: false, items: [{ ...item, id: 'mail' }] },
  ]);

  expect(hits.map((hit) => hit.id)).toEqual(['transcript', 'mail']);
});

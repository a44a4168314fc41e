import { createClock } from '../../src/lib/dates';
import { getRecordTitle, type Records } from '../../src/lib/records';
import { filterRecords, NO_FILTERS, OWNER_ME, type WorkFilters } from '../../src/lib/workFilters';
import type { WorkType } from '../../src/navigation/types';
import { buildAccountRecords } from '../support/accountRecords';
import { buildRecord } from '../support/records';

const clock = createClock(new Date('2027-01-11T12:00:00Z'), 'UTC');

function listMatchingTitles(records: Records, type: WorkType, filters: Partial<WorkFilters>) {
  return filterRecords(records, type, { ...NO_FILTERS, ...filters }, clock).map(getRecordTitle);
}

describe('the owner filter', () => {
  const records = buildAccountRecords({
    contact: [buildRecord('contact', { id: 'rui' })],
    task: [
      buildRecord('task', { title: 'Assigned to Rui', assigneeContactId: 'rui' }),
      buildRecord('task', { title: 'About Rui', contactId: 'rui' }),
      buildRecord('task', { title: 'Assignee deleted', assigneeContactId: 'deleted' }),
    ],
    deal: [
      buildRecord('deal', { id: 'deal', name: 'Linked to Rui' }),
      buildRecord('deal', { name: 'Not linked' }),
    ],
    link: [
      buildRecord('link', { fromType: 'deal', fromId: 'deal', toType: 'contact', toId: 'rui' }),
    ],
  });

  it.each<[WorkType, string, string[]]>([
    ['task', 'rui', ['Assigned to Rui']],
    ['task', OWNER_ME, ['About Rui', 'Assignee deleted']],
    ['deal', 'rui', ['Linked to Rui']],
    ['deal', OWNER_ME, ['Not linked']],
  ])('selects each %s whose owner is %s', (type, owner, expectedTitles) => {
    expect(listMatchingTitles(records, type, { owner })).toEqual(expectedTitles);
  });
});

describe('the due date filter', () => {
  const records = buildAccountRecords({
    deal: [
      buildRecord('deal', { name: 'Late', expectedClose: '2027-01-10' }),
      buildRecord('deal', { name: 'Won', expectedClose: '2027-01-10', stage: 'won' }),
      buildRecord('deal', { name: 'Today', expectedClose: '2027-01-11', stage: 'proposal' }),
      buildRecord('deal', { name: 'In 7 days', expectedClose: '2027-01-18' }),
      buildRecord('deal', { name: 'In 8 days', expectedClose: '2027-01-19' }),
      buildRecord('deal', { name: 'No date' }),
    ],
  });

  it.each<[WorkFilters['due'], string[]]>([
    ['overdue', ['Late']],
    ['today', ['Today']],
    ['week', ['Today', 'In 7 days']],
    ['none', ['No date']],
  ])('selects the deals for %s', (due, expectedTitles) => {
    expect(listMatchingTitles(records, 'deal', { due })).toEqual(expectedTitles);
  });

  it('combines with the status filter', () => {
    expect(listMatchingTitles(records, 'deal', { due: 'week', status: 'lead' })).toEqual([
      'In 7 days',
    ]);
  });
});

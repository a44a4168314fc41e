import { sortNamedRecords, sortTasks } from '../../src/lib/recordOrder';
import { buildRecord } from '../support/records';

it('orders names without regard to case or accents', () => {
  const expectedContacts = ['Álvaro', 'bia', 'Carlos'].map((fullName) =>
    buildRecord('contact', { fullName }),
  );

  expect(sortNamedRecords([...expectedContacts].reverse())).toEqual(expectedContacts);
});

it('orders active projects before done ones', () => {
  const doneProject = buildRecord('project', { name: 'Audit', status: 'done' });
  const activeProject = buildRecord('project', { name: 'Website' });

  expect(sortNamedRecords([doneProject, activeProject])).toEqual([activeProject, doneProject]);
});

it('orders open tasks by deadline, before done tasks', () => {
  const expectedTasks = [
    buildRecord('task', { dueAt: '2027-01-11T09:00:00.000Z' }),
    buildRecord('task', { dueDate: '2027-01-11' }),
    buildRecord('task', { dueDate: '2027-01-12' }),
    buildRecord('task'),
    buildRecord('task', { dueDate: '2027-01-01', status: 'done' }),
  ];

  expect(sortTasks([...expectedTasks].reverse())).toEqual(expectedTasks);
});

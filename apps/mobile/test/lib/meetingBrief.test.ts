import type { Meeting } from '../../src/api/types';
import { findPreviousMeeting, selectBriefTasks } from '../../src/lib/meetingBrief';
import { buildRecord } from '../support/records';

function buildMeeting(day: number, fields: Partial<Meeting> = {}): Meeting {
  const startsAt = `2027-01-${day}T10:00:00.000Z`;
  return buildRecord('meeting', { startsAt, status: 'ready', dealId: 'deal', ...fields });
}

it('finds the latest earlier ready meeting of the same deal', () => {
  const expectedMeeting = buildMeeting(12);
  const meetings = [
    expectedMeeting,
    buildMeeting(11),
    buildMeeting(13, { status: 'failed' }),
    buildMeeting(14, { dealId: 'other' }),
    buildMeeting(16),
  ];

  expect(findPreviousMeeting(buildMeeting(15), meetings)).toBe(expectedMeeting);
});

it('selects the open tasks of the project and of the deal', () => {
  const projectTask = buildRecord('task', { projectId: 'project', dueDate: '2027-01-20' });
  const dealTask = buildRecord('task', { dealId: 'deal' });
  const doneTask = buildRecord('task', { dealId: 'deal', status: 'done' });
  const meeting = buildMeeting(15, { projectId: 'project' });

  expect(selectBriefTasks(meeting, [doneTask, dealTask, projectTask])).toEqual([
    projectTask,
    dealTask,
  ]);
});

it('selects no tasks for a meeting without a project or deal', () => {
  expect(selectBriefTasks(buildRecord('meeting'), [buildRecord('task')])).toEqual([]);
});

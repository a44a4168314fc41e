import { sortItems } from './collections';
import { sortTasks } from './recordOrder';
import type { Meeting, Task } from '../api/types';

type ParentIds = Pick<Meeting, 'projectId' | 'dealId'>;

function sharesProjectOrDeal({ projectId, dealId }: ParentIds, other: ParentIds): boolean {
  return (
    (projectId !== null && other.projectId === projectId) ||
    (dealId !== null && other.dealId === dealId)
  );
}

/** Returns the latest ready meeting that precedes meeting in its project or deal. */
export function findPreviousMeeting(meeting: Meeting, meetings: Meeting[]): Meeting | undefined {
  const previousMeetings = meetings.filter(
    (other) =>
      other.status === 'ready' &&
      other.startsAt < meeting.startsAt &&
      sharesProjectOrDeal(meeting, other),
  );
  return sortItems(previousMeetings, (other) => other.startsAt).at(-1);
}

/** Returns the open tasks of the project or deal of meeting, earliest due first. */
export function selectBriefTasks(meeting: Meeting, tasks: Task[]): Task[] {
  return sortTasks(
    tasks.filter((task) => task.status === 'open' && sharesProjectOrDeal(meeting, task)),
  );
}

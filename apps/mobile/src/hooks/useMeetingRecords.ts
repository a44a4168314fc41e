import { useMemo } from 'react';

import { useSyncState } from './useAccount';
import { useRecordMap } from './useRecords';
import type { NextStep, Summary } from '../api/types';
import { selectMeetingChildren } from '../lib/meetings';
import { deriveTaskId, sortSteps } from '../lib/nextSteps';

/** Returns the steps in display order. A step whose task is still queued counts as converted. */
export function useMeetingSteps(meetingId: string): NextStep[] {
  const steps = useRecordMap('next_step');
  const tasks = useRecordMap('task');
  const mutations = useSyncState((state) => state.mutations);

  return useMemo(() => {
    // A task that was created and deleted offline exists only in the queue.
    const hasTask = (taskId: string) =>
      tasks.has(taskId) || mutations.some((mutation) => mutation.id === taskId);
    return sortSteps(selectMeetingChildren(steps, meetingId)).map((step) =>
      hasTask(deriveTaskId(step.id)) ? { ...step, state: 'converted' } : step,
    );
  }, [meetingId, steps, tasks, mutations]);
}

export function useMeetingSummary(meetingId: string): Summary | undefined {
  return useSyncState(({ records }) => selectMeetingChildren(records.summary, meetingId)[0]);
}

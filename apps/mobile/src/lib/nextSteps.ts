import { v5 as createNameBasedId } from 'uuid';

import { sortItems } from './collections';
import type { CreateFieldsByType, Meeting, NextStep } from '../api/types';

// Changing this value lets two versions of the app request two tasks for one step.
const STEP_TASK_NAMESPACE = '6f1d3c52-8a47-4e0b-9b6e-2c5d7a91f0e4';

/** Every device derives the same id, so converting a step twice gives one task. */
export function deriveTaskId(stepId: string): string {
  return createNameBasedId(stepId, STEP_TASK_NAMESPACE);
}

/** Includes the fields that the server would inherit, so that they show while offline. */
export function buildStepTask(step: NextStep, meeting: Meeting): CreateFieldsByType['task'] {
  return {
    id: deriveTaskId(step.id),
    sourceStepId: step.id,
    title: step.title,
    dueDate: step.suggestedDue,
    projectId: meeting.projectId,
    dealId: meeting.dealId,
    contactId: step.assigneeContactId,
    assigneeContactId: step.assigneeContactId,
  };
}

/** Returns the spoken steps by startMs, followed by the manual ones by createdAt. */
export function sortSteps(steps: NextStep[]): NextStep[] {
  const stepsByCreation = sortItems(steps, (step) => step.createdAt + step.id);
  return sortItems(stepsByCreation, (step) => step.startMs ?? Infinity);
}

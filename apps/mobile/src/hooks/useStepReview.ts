import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import { useMeetingSteps } from './useMeetingRecords';
import { useToast } from './useToast';
import type { Meeting, NextStep } from '../api/types';
import { buildStepTask, deriveTaskId } from '../lib/nextSteps';

export type StepReview = {
  steps: NextStep[];
  checkedSteps: NextStep[];
  /** The titles that are being edited, by step id. */
  titleDrafts: Record<string, string | undefined>;
  toggleStep: (step: NextStep) => void;
  editTitle: (step: NextStep, title: string) => void;
  saveTitle: (step: NextStep) => void;
  saveAllTitles: () => void;
  createTasks: () => void;
};

/** Holds what the user has checked and typed in a meeting's steps, and converts them to tasks. */
export function useStepReview(meeting: Meeting): StepReview {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { showMessage, runWithErrorToast } = useToast();
  const steps = useMeetingSteps(meeting.id);
  const [isCheckedById, setIsCheckedById] = useState<Record<string, boolean>>({});
  const [titleDrafts, setTitleDrafts] = useState<StepReview['titleDrafts']>({});
  const checkedSteps = steps.filter((step) => step.state === 'pending' && isCheckedById[step.id]);

  /** A blank draft leaves the title as it was. */
  function saveTitle(step: NextStep): void {
    const title = titleDrafts[step.id]?.trim();
    if (title && title !== step.title) session.updateRecord('next_step', step.id, { title });
    setTitleDrafts((drafts) => ({ ...drafts, [step.id]: undefined }));
  }

  const saveAllTitles = () => steps.forEach(saveTitle);

  function createTasks(): void {
    saveAllTitles();
    // Unlike this render, the store has the titles just saved and the tasks of a previous tap.
    const { records } = session.store.getState();
    for (const { id } of checkedSteps) {
      const step = records.next_step.get(id);
      if (step && !records.task.has(deriveTaskId(id))) {
        session.createRecord('task', buildStepTask(step, meeting));
      }
    }
    showMessage(t('review.steps.tasksCreated', { count: checkedSteps.length }));
  }

  // An input that unmounts while it has the focus reports no blur.
  useEffect(() => navigation.addListener('beforeRemove', () => runWithErrorToast(saveAllTitles)));

  return {
    steps,
    checkedSteps,
    titleDrafts,
    toggleStep: ({ id }) => setIsCheckedById((values) => ({ ...values, [id]: !values[id] })),
    editTitle: ({ id }, title) => setTitleDrafts((drafts) => ({ ...drafts, [id]: title })),
    saveTitle,
    saveAllTitles,
    createTasks,
  };
}

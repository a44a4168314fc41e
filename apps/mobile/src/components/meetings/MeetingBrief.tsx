import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviousMeetingSection } from './PreviousMeetingSection';
import type { Meeting } from '../../api/types';
import { useRecords } from '../../hooks/useRecords';
import { findPreviousMeeting, selectBriefTasks } from '../../lib/meetingBrief';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { Section } from '../Section';
import { TaskListItem } from '../tasks/TaskListItem';

const TASK_PAGE_SIZE = 5;

type Props = { meeting: Meeting };

/** The last summary and the open tasks of the meeting's project or deal. */
export function MeetingBrief({ meeting }: Props) {
  const { t } = useTranslation();
  const meetings = useRecords('meeting');
  const tasks = useRecords('task');
  const [taskLimit, setTaskLimit] = useState(TASK_PAGE_SIZE);
  const previousMeeting = useMemo(
    () => findPreviousMeeting(meeting, meetings),
    [meeting, meetings],
  );
  const openTasks = useMemo(() => selectBriefTasks(meeting, tasks), [meeting, tasks]);

  return (
    <>
      {previousMeeting && <PreviousMeetingSection meeting={previousMeeting} />}
      {openTasks.length > 0 && (
        <Section title={t('meetings.brief.openTasks')}>
          <CardList>
            {openTasks.slice(0, taskLimit).map((task) => (
              <TaskListItem key={task.id} task={task} />
            ))}
            {openTasks.length > taskLimit && (
              <Button
                variant="text"
                label={t('meetings.brief.showMore')}
                onPress={() => setTaskLimit(taskLimit + TASK_PAGE_SIZE)}
              />
            )}
          </CardList>
        </Section>
      )}
    </>
  );
}

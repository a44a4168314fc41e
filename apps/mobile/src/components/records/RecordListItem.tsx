import { CompanyListItem } from './CompanyListItem';
import { ContactListItem } from './ContactListItem';
import { ProjectListItem } from './ProjectListItem';
import type { RecordReference } from '../../api/types';
import { useTypedRecord } from '../../hooks/useTypedRecord';
import type { OpenableType } from '../../lib/records';
import { DealListItem } from '../deals/DealListItem';
import { InboxListItem } from '../inbox/InboxListItem';
import { MeetingListItem } from '../meetings/MeetingListItem';
import { TaskListItem } from '../tasks/TaskListItem';

type Props = RecordReference<OpenableType> & {
  /** The record whose screen shows this row. The row does not repeat its name. */
  parentId?: string;
};

/** The row of a record of any type. It renders nothing for a deleted record. */
export function RecordListItem({ parentId, ...reference }: Props) {
  const typedRecord = useTypedRecord(reference);
  if (!typedRecord) return null;

  const { type, record } = typedRecord;
  switch (type) {
    case 'project':
      return <ProjectListItem project={record} parentId={parentId} />;
    case 'task':
      return <TaskListItem task={record} parentId={parentId} />;
    case 'deal':
      return <DealListItem deal={record} parentId={parentId} />;
    case 'company':
      return <CompanyListItem company={record} />;
    case 'contact':
      return <ContactListItem contact={record} parentId={parentId} />;
    case 'meeting':
      return <MeetingListItem meeting={record} />;
    case 'inbox_item':
      return <InboxListItem item={record} />;
  }
}

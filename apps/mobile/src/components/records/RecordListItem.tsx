import { CompanyListItem } from './CompanyListItem';
import { ContactListItem } from './ContactListItem';
import { ProjectListItem } from './ProjectListItem';
import type { RecordReference } from '../../api/types';
import type { OpenableType } from '../../hooks/useRecordNavigation';
import { useTypedRecord } from '../../hooks/useTypedRecord';
import { DealListItem } from '../deals/DealListItem';
import { InboxListItem } from '../inbox/InboxListItem';
import { MeetingListItem } from '../meetings/MeetingListItem';
import { TaskListItem } from '../tasks/TaskListItem';

type Props = RecordReference<OpenableType>;

/** The row of a record of any type. It renders nothing for a deleted record. */
export function RecordListItem(reference: Props) {
  const typedRecord = useTypedRecord(reference);
  if (!typedRecord) return null;

  const { type, record } = typedRecord;
  switch (type) {
    case 'project':
      return <ProjectListItem project={record} />;
    case 'task':
      return <TaskListItem task={record} />;
    case 'deal':
      return <DealListItem deal={record} />;
    case 'company':
      return <CompanyListItem company={record} />;
    case 'contact':
      return <ContactListItem contact={record} />;
    case 'meeting':
      return <MeetingListItem meeting={record} />;
    case 'inbox_item':
      return <InboxListItem item={record} />;
  }
}

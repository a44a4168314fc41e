import { sortItems } from './collections';
import { selectLinkedIds } from './links';
import { RECORD_DEFAULTS } from './recordDefaults';
import { sortNamedRecords, sortTasks } from './recordOrder';
import type { OpenableType, Records } from './records';
import type {
  Activity,
  Deal,
  LinkableType,
  Project,
  RecordByType,
  RecordReference,
} from '../api/types';
import type { RecordFormParams } from '../navigation/types';

const RECENT_ACTIVITY_COUNT = 10;

export type RelatedRecords = { [Type in OpenableType]: RecordByType[Type][] };

/**
 * Returns, in display order, the records that a link or a foreign key relates to reference.
 * A company also gets what is related to its projects, deals and contacts.
 */
export function selectRelatedRecords(
  records: Records,
  { type, id }: RecordReference,
): RelatedRecords {
  const direct = selectDirectRelations(records, [id]);
  if (type !== 'company') return direct;

  const memberIds = new Set(
    [...direct.project, ...direct.deal, ...direct.contact].map((member) => member.id),
  );
  const related = selectDirectRelations(records, [id, ...memberIds]);
  // A shared contact must not add another company's deal to this company's totals.
  const isInCompany = (record: Project | Deal) =>
    memberIds.has(record.id) || !records.company.has(record.companyId ?? '');
  return {
    ...related,
    project: related.project.filter(isInCompany),
    deal: related.deal.filter(isInCompany),
  };
}

/** Returns the latest activities of the record recordId and of its related records. */
export function selectRecentActivities(
  activities: readonly Activity[],
  recordId: string,
  related: RelatedRecords,
): Activity[] {
  const relatedIds = Object.values(related)
    .flat()
    .map((record) => record.id);
  const entityIds = new Set([recordId, ...relatedIds]);
  const matches = activities.filter((activity) => entityIds.has(activity.entityId));
  return sortItems(matches, (activity) => activity.at, 'descending').slice(
    0,
    RECENT_ACTIVITY_COUNT,
  );
}

/** Relates a new record of type to parent: by its foreign key if it has one, or else by a link. */
export function buildRelatedFormParams(
  type: LinkableType,
  parent: RecordReference,
): RecordFormParams<LinkableType> {
  const foreignKey = `${parent.type}Id`;
  return foreignKey in RECORD_DEFAULTS[type]
    ? { initialValues: { [foreignKey]: parent.id } }
    : { linkTo: parent };
}

function selectDirectRelations(records: Records, sourceIds: string[]): RelatedRecords {
  const sourceIdSet = new Set<string | null>(sourceIds);
  const linkedIds = selectLinkedIds(records, sourceIds);
  const projectCompanyIds = new Set(sourceIds.map((id) => records.project.get(id)?.companyId));
  const contactEmails = new Set(sourceIds.flatMap((id) => records.contact.get(id)?.email ?? []));

  const hasSourceId = (...foreignKeys: (string | null)[]) =>
    foreignKeys.some((id) => sourceIdSet.has(id));

  function selectRecords<Type extends OpenableType>(
    type: Type,
    isRelatedByField: (record: RecordByType[Type]) => boolean,
  ): RecordByType[Type][] {
    return Array.from(records[type].values()).filter(
      (record) => linkedIds.has(record.id) || isRelatedByField(record),
    );
  }

  const tasks = selectRecords('task', (task) =>
    hasSourceId(task.projectId, task.dealId, task.contactId, task.assigneeContactId),
  );
  const meetings = selectRecords('meeting', ({ projectId, dealId }) =>
    hasSourceId(projectId, dealId),
  );
  const inboxItems = selectRecords(
    'inbox_item',
    (item) => hasSourceId(item.linkedId) || contactEmails.has(item.senderAddress ?? ''),
  );
  return {
    project: sortNamedRecords(selectRecords('project', ({ companyId }) => hasSourceId(companyId))),
    deal: sortNamedRecords(selectRecords('deal', ({ companyId }) => hasSourceId(companyId))),
    contact: sortNamedRecords(selectRecords('contact', ({ companyId }) => hasSourceId(companyId))),
    company: sortNamedRecords(selectRecords('company', ({ id }) => projectCompanyIds.has(id))),
    task: sortTasks(tasks),
    meeting: sortItems(meetings, (meeting) => meeting.startsAt, 'descending'),
    inbox_item: sortItems(inboxItems, (item) => item.receivedAt, 'descending'),
  };
}

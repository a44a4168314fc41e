import type { SimulatedClient } from './simulatedClient';
import type { RecordType } from '../../../src/api/types';
import { synchronizeSession } from '../../../src/sync/autoSync';

type ActionContext = {
  client: SimulatedClient;
  otherClient: SimulatedClient;
  /** No other action has this text, so a stored value identifies the edit that wrote it. */
  uniqueText: string;
  pickItem: <Item>(items: readonly Item[]) => Item;
};

type Action = (context: ActionContext) => unknown;

// The app does not correct a skew below two seconds.
const CLOCK_SKEWS_MS = [-3_600_000, -1500, 0, 1500, 3_600_000];
// Choosing among few records makes the clients' edits conflict often.
const CANDIDATE_COUNT = 3;

function pickRecordId({ client, pickItem }: ActionContext, type: RecordType): string | undefined {
  return pickItem([...client.getState().records[type].keys()].slice(0, CANDIDATE_COUNT));
}

function createProject({ client, uniqueText }: ActionContext): void {
  client.makeEdit((session) => session.createRecord('project', { name: uniqueText }));
}

function createTask(context: ActionContext): void {
  const fields = { title: context.uniqueText, projectId: pickRecordId(context, 'project') ?? null };
  context.client.makeEdit((session) => session.createRecord('task', fields));
}

function editText(context: ActionContext): void {
  const [type, fieldName] = context.pickItem([
    ['task', 'title'],
    ['task', 'notes'],
    ['project', 'name'],
    ['next_step', 'title'],
  ] as const);
  const id = pickRecordId(context, type);
  const fields = { [fieldName]: context.uniqueText };
  if (id) context.client.makeEdit((session) => session.updateRecord(type, id, fields));
}

function linkRecords(context: ActionContext): void {
  const [fromId, toId] = [pickRecordId(context, 'task'), pickRecordId(context, 'project')];
  if (!fromId || !toId) return;
  context.client.makeEdit((session) =>
    session.createRecord('link', { fromType: 'task', fromId, toType: 'project', toId }),
  );
}

function deleteRecord(context: ActionContext): void {
  const type = context.pickItem(['task', 'project', 'link'] as const);
  const id = pickRecordId(context, type);
  if (id) context.client.makeEdit((session) => session.deleteRecord(type, id));
}

function convertStep({ client, pickItem, uniqueText }: ActionContext): void {
  const steps = [...client.getState().records.next_step.values()];
  const pendingSteps = steps.filter(({ state }) => state === 'pending');
  if (pendingSteps.length === 0) return;
  const fields = { title: uniqueText, sourceStepId: pickItem(pendingSteps).id };
  client.makeEdit((session) => session.createRecord('task', fields));
}

function synchronizeClient({ client }: ActionContext): Promise<boolean> {
  return synchronizeSession(client.getSession());
}

function changeConnection({ client, pickItem }: ActionContext): void {
  client.conditions.isOnline = pickItem([true, true, false]);
}

function restartWithClockSkew({ client, pickItem }: ActionContext): void {
  client.conditions.clockSkewMs = pickItem(CLOCK_SKEWS_MS);
  client.restartSession();
}

/** The other client sees the write, and can edit the record again before the replay. */
async function loseReply({ client, otherClient }: ActionContext): Promise<void> {
  const failRequest = () => Promise.reject(new TypeError('Network request failed'));
  await client.interceptReply(failRequest, client.getSession().replayMutations);
  await otherClient.getSession().pullChanges();
}

function restartBeforeReply({ client }: ActionContext): Promise<void> {
  const { replayMutations } = client.getSession();
  return client.interceptReply(async () => client.restartSession(), replayMutations);
}

/** Delivers one reply only after newer data has reached the same client. */
function delayReply({ client, otherClient, pickItem }: ActionContext): Promise<void> {
  const { pullChanges, replayMutations } = client.getSession();
  async function overtakeReply(request: Request): Promise<void> {
    await synchronizeSession(otherClient.getSession());
    await (request.method === 'GET' ? replayMutations() : pullChanges());
  }
  return client.interceptReply(overtakeReply, pickItem([pullChanges, replayMutations]));
}

const ACTION_WEIGHTS: [Action, number][] = [
  [createProject, 1],
  [createTask, 1],
  [editText, 10],
  [linkRecords, 2],
  [deleteRecord, 2],
  [convertStep, 1],
  [synchronizeClient, 5],
  [changeConnection, 2],
  [restartWithClockSkew, 3],
  [loseReply, 4],
  [restartBeforeReply, 1],
  [delayReply, 2],
];

/** Each action occurs as often as its weight. */
export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);

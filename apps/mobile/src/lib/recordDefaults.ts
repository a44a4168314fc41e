import type { CreatableType, RecordByType } from '../api/types';

type RecordMetadata = 'id' | 'ownerId' | 'version' | 'createdAt' | 'updatedAt';

/** The fields of a new record, in an empty form and until the server has stored it. */
export const RECORD_DEFAULTS: {
  [Type in CreatableType]: Omit<RecordByType[Type], RecordMetadata>;
} = {
  project: { name: '', status: 'active', companyId: null, dueDate: null, notes: '' },
  task: {
    title: '',
    status: 'open',
    priority: 'normal',
    dueDate: null,
    dueAt: null,
    projectId: null,
    dealId: null,
    contactId: null,
    assigneeContactId: null,
    sourceStepId: null,
    completedAt: null,
    notes: '',
  },
  deal: {
    name: '',
    stage: 'lead',
    value: '0.00',
    currency: 'USD',
    companyId: null,
    expectedClose: null,
    notes: '',
  },
  company: { name: '', domain: null, notes: '' },
  contact: { fullName: '', email: null, phone: null, companyId: null, notes: '' },
  link: { fromType: 'task', fromId: '', toType: 'task', toId: '' },
  meeting: {
    title: '',
    startsAt: '',
    durationMin: 30,
    callUrl: null,
    location: null,
    projectId: null,
    dealId: null,
    notes: '',
    language: null,
    calendarEventKey: null,
    status: 'scheduled',
    failureReason: null,
    isBotInLobby: false,
    processingPercent: null,
    audioPath: null,
    audioDurationMs: null,
    transcriptRevision: 0,
  },
  next_step: {
    meetingId: '',
    title: '',
    suggestedDue: null,
    assigneeContactId: null,
    state: 'pending',
    segmentIndex: null,
    startMs: null,
    quote: null,
  },
};

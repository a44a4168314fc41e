import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Language = User['locale'];
export type Tokens = Pick<Schemas['Credentials'], 'accessToken' | 'refreshToken'>;
export type Change = Schemas['Change'];

export type Project = Schemas['Project'];
export type Task = Schemas['Task'];
export type Deal = Schemas['Deal'];
export type Company = Schemas['Company'];
export type Contact = Schemas['Contact'];
export type Link = Schemas['Link'];
export type Meeting = Schemas['Meeting'];
export type Summary = Schemas['Summary'];
export type NextStep = Schemas['NextStep'];
export type Speaker = Schemas['Speaker'];
export type InboxItem = Schemas['InboxItem'];
export type AssistantDraft = Schemas['AssistantDraft'];
export type Activity = Schemas['Activity'];

export type RecordByType = {
  project: Project;
  task: Task;
  deal: Deal;
  company: Company;
  contact: Contact;
  link: Link;
  meeting: Meeting;
  summary: Summary;
  next_step: NextStep;
  speaker: Speaker;
  inbox_item: InboxItem;
  assistant_draft: AssistantDraft;
  activity: Activity;
};

export type CreateFieldsByType = {
  project: Schemas['ProjectCreate'];
  task: Schemas['TaskCreate'];
  deal: Schemas['DealCreate'];
  company: Schemas['CompanyCreate'];
  contact: Schemas['ContactCreate'];
  link: Schemas['LinkCreate'];
  meeting: Schemas['MeetingCreate'];
  next_step: Schemas['NextStepCreate'];
};

export type UpdateFieldsByType = {
  project: Schemas['ProjectUpdate'];
  task: Schemas['TaskUpdate'];
  deal: Schemas['DealUpdate'];
  company: Schemas['CompanyUpdate'];
  contact: Schemas['ContactUpdate'];
  meeting: Schemas['MeetingUpdate'];
  next_step: Schemas['NextStepUpdate'];
  speaker: Schemas['SpeakerUpdate'];
  inbox_item: Schemas['InboxItemUpdate'];
};

export type RecordType = Change['type'];
export type CreatableType = keyof CreateFieldsByType;
export type UpdatableType = keyof UpdateFieldsByType;
export type LinkableType = Link['fromType'];
export type SyncedRecord = RecordByType[RecordType];

export type RecordReference<Type extends RecordType = LinkableType> = { type: Type; id: string };

import type { TFunction } from 'i18next';

import { describeFieldError } from './errorMessages';
import type { Formatters } from './formatters';
import type { Deal, Language, LinkableType, Meeting, NextStep, Project, Task } from '../api/types';
import { formatAmountInput } from '../lib/amounts';
import { getRecordTitle, type Records } from '../lib/records';
import { TEXT_FIELDS, type RejectedMutation } from '../sync/rejections';

export type RejectedField = { name: string; label: string; value: string; error?: string };

type Context = { t: TFunction; language: Language; formatters: Formatters; records: Records };
type FieldText = [name: string, label: string, value: string | null | undefined];

type KnownFields = Partial<
  Record<(typeof TEXT_FIELDS)[number] | 'text', string> &
    Omit<Task, 'status'> &
    Deal &
    Pick<Meeting, 'startsAt' | 'durationMin'> &
    Pick<NextStep, 'suggestedDue'>
>;

/** Returns the fields of mutation that have a value or an error, without ids or enum values. */
export function describeRejectedFields(
  context: Context,
  mutation: RejectedMutation,
): RejectedField[] {
  const fields: KnownFields = mutation.fields;
  const fieldTexts: FieldText[] = [
    ...describeTexts(context, fields),
    ['status', context.t('records.fields.status'), describeStatus(context, mutation)],
    ...describeValues(context, fields),
    ...describeDates(context, fields),
    ...describeReferences(context, fields),
  ];
  return fieldTexts.flatMap(([name, label, value]) => {
    const [errorCode] = mutation.rejection.fieldErrors[name] ?? [];
    const error = errorCode && describeFieldError(context.t, errorCode);
    return value || error ? [{ name, label, value: value ?? '', error }] : [];
  });
}

function describeTexts({ t }: Context, fields: KnownFields): FieldText[] {
  return [
    ...TEXT_FIELDS.map((name): FieldText => [name, t(`records.fields.${name}`), fields[name]]),
    ['text', t('review.transcript.text'), fields.text],
  ];
}

function describeStatus({ t }: Context, { type, fields }: RejectedMutation): string | null {
  if (!fields.status) return null;
  if (type === 'task') return t(`records.taskStatus.${fields.status as Task['status']}`);
  if (type === 'project') return t(`records.projectStatus.${fields.status as Project['status']}`);
  return null;
}

function describeValues({ t, language }: Context, fields: KnownFields): FieldText[] {
  const { priority, stage, value, currency } = fields;
  return [
    ['priority', t('records.fields.priority'), priority && t(`records.priority.${priority}`)],
    ['stage', t('records.fields.stage'), stage && t(`records.stage.${stage}`)],
    ['value', t('records.fields.value'), value && formatAmountInput(value, language)],
    ['currency', t('records.fields.currency'), currency],
  ];
}

function describeDates({ t, formatters }: Context, fields: KnownFields): FieldText[] {
  const { formatDay, formatDateTime, formatMinutes } = formatters;
  const { dueDate, dueAt, suggestedDue, expectedClose, startsAt, durationMin } = fields;
  return [
    ['dueDate', t('records.fields.dueDate'), dueDate && formatDay(dueDate)],
    ['dueAt', t('records.fields.dueDate'), dueAt && formatDateTime(dueAt)],
    ['suggestedDue', t('records.fields.dueDate'), suggestedDue && formatDay(suggestedDue)],
    ['expectedClose', t('records.fields.expectedClose'), expectedClose && formatDay(expectedClose)],
    ['startsAt', t('records.fields.startsAt'), startsAt && formatDateTime(startsAt)],
    ['durationMin', t('records.fields.durationMin'), durationMin ? formatMinutes(durationMin) : ''],
  ];
}

function describeReferences({ t, records }: Context, fields: KnownFields): FieldText[] {
  const getName = (type: LinkableType, id?: string | null) =>
    id && getRecordTitle(records[type].get(id) ?? {});
  const { assigneeContactId, projectId, dealId, companyId, contactId } = fields;
  return [
    ['assigneeContactId', t('records.fields.assignee'), getName('contact', assigneeContactId)],
    ['projectId', t('records.type.project'), getName('project', projectId)],
    ['dealId', t('records.type.deal'), getName('deal', dealId)],
    ['companyId', t('records.type.company'), getName('company', companyId)],
    ['contactId', t('records.type.contact'), getName('contact', contactId)],
  ];
}

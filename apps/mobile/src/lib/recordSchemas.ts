import { z } from 'zod';

import {
  allowBlank,
  createAmountSchema,
  createPhoneSchema,
  domainSchema,
  emailSchema,
  nameSchema,
  notesSchema,
  optionalValueSchema,
  titleSchema,
  webUrlSchema,
} from './fieldSchemas';
import type { Language } from '../api/types';

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;
export const MAX_LOCATION_LENGTH = 500;

export const PROJECT_STATUSES = ['active', 'paused', 'done'] as const;
export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;
export const DEAL_STAGES = ['lead', 'qualified', 'proposal', 'won', 'lost'] as const;

export const projectSchema = z.object({
  name: nameSchema,
  status: z.enum(PROJECT_STATUSES),
  companyId: optionalValueSchema,
  dueDate: optionalValueSchema,
  notes: notesSchema,
});

export const taskSchema = z.object({
  title: titleSchema,
  priority: z.enum(TASK_PRIORITIES),
  dueDate: optionalValueSchema,
  dueAt: optionalValueSchema,
  projectId: optionalValueSchema,
  dealId: optionalValueSchema,
  contactId: optionalValueSchema,
  assigneeContactId: optionalValueSchema,
  notes: notesSchema,
});

export const companySchema = z.object({
  name: nameSchema,
  domain: allowBlank(domainSchema),
  notes: notesSchema,
});

export const meetingSchema = z.object({
  title: titleSchema,
  startsAt: optionalValueSchema.pipe(z.string('required')),
  durationMin: z.int().min(MIN_DURATION_MIN, 'out_of_range').max(MAX_DURATION_MIN, 'out_of_range'),
  callUrl: allowBlank(webUrlSchema),
  location: allowBlank(z.string().max(MAX_LOCATION_LENGTH, 'too_long')),
  projectId: optionalValueSchema,
  dealId: optionalValueSchema,
  notes: notesSchema,
});

export function createDealSchema(language: Language) {
  return z.object({
    name: nameSchema,
    stage: z.enum(DEAL_STAGES),
    value: createAmountSchema(language),
    currency: z.string().length(3, 'invalid_currency'),
    companyId: optionalValueSchema,
    expectedClose: optionalValueSchema,
    notes: notesSchema,
  });
}

export function createContactSchema(region: string | null) {
  return z.object({
    fullName: nameSchema,
    email: allowBlank(emailSchema),
    phone: allowBlank(createPhoneSchema(region)),
    companyId: optionalValueSchema,
    notes: notesSchema,
  });
}

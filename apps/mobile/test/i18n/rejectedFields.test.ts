import type { FieldErrors } from '../../src/api/errors';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';
import { describeRejectedFields } from '../../src/i18n/rejectedFields';
import { createClock } from '../../src/lib/dates';
import type { MutationFields } from '../../src/sync/mutations';
import { buildAccountRecords } from '../support/accountRecords';
import { buildRecord } from '../support/records';

const { t } = createI18n('en');
const clock = createClock(new Date('2027-01-11T10:00:00Z'), 'UTC');
const formatters = createFormatters(t, { language: 'en', region: 'US', clock });
const records = buildAccountRecords({
  project: [buildRecord('project', { id: 'project-1', name: 'Launch' })],
});

function describeTaskEdit(fields: MutationFields, fieldErrors: FieldErrors = {}) {
  return describeRejectedFields(
    { t, language: 'en', formatters, records },
    {
      sequence: 1,
      action: 'update',
      type: 'task',
      id: 'task-1',
      recordTitle: '',
      updatedAt: clock.now,
      fields,
      rejection: { code: 'validation_failed', fieldErrors },
    },
  );
}

it.each([
  [{ notes: 'Clause 4' }, 'Notes', 'Clause 4'],
  [{ status: 'done' }, 'Status', 'Done'],
  [{ priority: 'high' }, 'Priority', 'High'],
  [{ dueDate: '2027-01-15' }, 'Due date', 'Fri,\u00a0Jan\u00a015'],
  [{ projectId: 'project-1' }, 'Project', 'Launch'],
])('describes %j', (fields, label, value) => {
  expect(describeTaskEdit(fields)).toMatchObject([{ label, value }]);
});

it('omits internal fields and references to deleted records', () => {
  expect(describeTaskEdit({ sourceStepId: 'step-1', dealId: 'deleted-deal' })).toEqual([]);
});

it('keeps a field that has an error but no readable value', () => {
  expect(describeTaskEdit({ dealId: 'deleted-deal' }, { dealId: ['not_found'] })).toMatchObject([
    { label: 'Deal', value: '', error: 'This no longer exists. Choose another.' },
  ]);
});

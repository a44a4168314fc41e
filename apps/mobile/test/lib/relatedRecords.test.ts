import type { InboxItem, LinkableType } from '../../src/api/types';
import { buildRelatedFormParams, selectRelatedRecords } from '../../src/lib/relatedRecords';
import { buildAccountRecords } from '../support/accountRecords';
import { buildRecord } from '../support/records';

const company = buildRecord('company');
const project = buildRecord('project', { companyId: company.id });
const deal = buildRecord('deal', { companyId: company.id });
const contact = buildRecord('contact', { companyId: company.id, email: 'rui@alder.example' });
const companyRecords = { company: [company], project: [project], deal: [deal], contact: [contact] };
const companyReference = { type: 'company', id: company.id } as const;
const projectReference = { type: 'project', id: project.id } as const;

function buildLink(fromType: LinkableType, fromId: string, toType: LinkableType, toId: string) {
  return buildRecord('link', { fromType, fromId, toType, toId });
}

describe('a project', () => {
  it.each([
    ['from', buildLink('project', project.id, 'deal', deal.id)],
    ['to', buildLink('deal', deal.id, 'project', project.id)],
  ])('is related to a deal by a link %s the project', (_direction, link) => {
    const records = buildAccountRecords({ ...companyRecords, link: [link] });

    expect(selectRelatedRecords(records, projectReference).deal).toEqual([deal]);
  });

  it("is related to its company, but not to the company's other records", () => {
    const related = selectRelatedRecords(buildAccountRecords(companyRecords), projectReference);

    expect(related).toMatchObject({ company: [company], deal: [], contact: [] });
  });
});

describe('a company', () => {
  it.each([
    ['project', { projectId: project.id }],
    ['deal', { dealId: deal.id }],
    ['contact', { contactId: contact.id }],
  ])('includes the tasks of its %s', (_type, fields) => {
    const task = buildRecord('task', fields);
    const records = buildAccountRecords({ ...companyRecords, task: [task, buildRecord('task')] });

    expect(selectRelatedRecords(records, companyReference).task).toEqual([task]);
  });

  it.each([
    ['linked to its deal', { linkedId: deal.id }],
    ['sent by its contact', { senderAddress: contact.email }],
  ])('includes an inbox item %s', (_description, fields) => {
    const item = { id: 'item', ...fields } as InboxItem;
    const records = buildAccountRecords({ ...companyRecords, inbox_item: [item] });

    expect(selectRelatedRecords(records, companyReference).inbox_item).toEqual([item]);
  });

  it("excludes another company's deal that is linked to its contact", () => {
    const otherCompany = buildRecord('company');
    const otherDeal = buildRecord('deal', { companyId: otherCompany.id });
    const records = buildAccountRecords({
      company: [company, otherCompany],
      contact: [contact],
      deal: [otherDeal],
      link: [buildLink('deal', otherDeal.id, 'contact', contact.id)],
    });

    expect(selectRelatedRecords(records, companyReference).deal).toEqual([]);
  });
});

describe('a new related record', () => {
  it('uses its foreign key when it has one', () => {
    expect(buildRelatedFormParams('deal', companyReference)).toEqual({
      initialValues: { companyId: company.id },
    });
  });

  it('uses a link when it has no foreign key', () => {
    expect(buildRelatedFormParams('deal', projectReference)).toEqual({ linkTo: projectReference });
  });
});

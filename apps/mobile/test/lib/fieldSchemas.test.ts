import {
  allowBlank,
  createPhoneSchema,
  domainSchema,
  emailSchema,
  webUrlSchema,
} from '../../src/lib/fieldSchemas';

it.each([
  [' Rui@Alder.Example ', 'rui@alder.example', emailSchema],
  ['(11) 91234-5678', '+5511912345678', createPhoneSchema('BR')],
  ['00351 912 345 678', '+351912345678', createPhoneSchema('ES')],
  ['https://www.Alder.example/about?x=1', 'alder.example', domainSchema],
  ['meet.google.com/abc-defg-hij', 'https://meet.google.com/abc-defg-hij', webUrlSchema],
  ['  ', null, allowBlank(emailSchema)],
])('normalizes "%s" to %s', (text, expected, schema) => {
  expect(schema.parse(text)).toBe(expected);
});

it.each([
  ['rui@alder', 'invalid_email', emailSchema],
  ['555-0132', 'invalid_phone', createPhoneSchema('US')],
  ['alder foods', 'invalid_domain', domainSchema],
  ['file:///notes.txt', 'invalid_url', webUrlSchema],
])('refuses "%s" with %s', (text, expectedCode, schema) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedCode);
});

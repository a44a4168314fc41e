import { findFocusedRoute } from '@react-navigation/native';
import fc from 'fast-check';

import {
  buildMeetingUrl,
  buildTaskUrl,
  MEETINGS_URL,
  SHORTCUT_URLS,
} from '../../src/lib/deepLinks';
import { parseLink } from '../../src/navigation/linking';

function getRoute(url: string) {
  const link = parseLink(url);
  return link && findFocusedRoute(link);
}

it.each([
  [SHORTCUT_URLS.record, 'Recorder'],
  [SHORTCUT_URLS.assistant, 'Assistant'],
  [SHORTCUT_URLS.task, 'TaskForm'],
  [SHORTCUT_URLS.today, 'Today'],
  [MEETINGS_URL, 'Meetings'],
  [buildMeetingUrl('1'), 'Meeting'],
  [buildTaskUrl('1'), 'RecordDetail'],
])('resolves %s to %s', (url, expectedName) => {
  expect(getRoute(url)?.name).toBe(expectedName);
});

it.each([
  ['assistant?text=reuni%C3%A3o%20C%2B%2B', { text: 'reunião C++' }],
  ['forms/task?title=Call%20Rui', { initialValues: { title: 'Call Rui' } }],
  ['work?type=deal', { type: 'deal' }],
  ['meetings/1?startMs=61000', { id: '1', startMs: 61_000 }],
  ['records/deal/1', { type: 'deal', id: '1' }],
  ['hub/company/1', { type: 'company', id: '1' }],
  ['inbox/1', { id: '1' }],
  ['drafts/1', { id: '1' }],
])('reads the parameters of %s', (path, expectedParams) => {
  expect(getRoute(`minuta://${path}`)?.params).toEqual(expectedParams);
});

it.each([
  ['forms/task?title=A&notes=B&linkTo=1&rejectedSequence=1', { initialValues: { title: 'A' } }],
  ['forms/meeting?initialValues=x&id=1', undefined],
  ['work?type=invoice', undefined],
  ['meetings/1?startMs=soon', { id: '1' }],
  ['meetings/1?startMs=-5&id=2', { id: '1' }],
  ['assistant?text=a&text=b', undefined],
  ['assistant?text', undefined],
  ['recorder?start=true', undefined],
  ['today?screen=Work', undefined],
])('drops the unknown or malformed parameters of %s', (path, expectedParams) => {
  expect(getRoute(`minuta://${path}`)).toHaveProperty('params', expectedParams);
});

it.each([
  'minuta://unknown?code=1',
  'minuta://records/invoice/1',
  'minuta://meetings/%E0%A4%A',
  'https://minuta.example/today',
])('ignores %s', (url) => {
  expect(parseLink(url)).toBeUndefined();
});

it('throws for no link', () => {
  const prefix = fc.constantFrom(
    '',
    'meetings/',
    'assistant?',
    'assistant?text=%',
    'forms/task?title=',
  );
  fc.assert(
    fc.property(prefix, fc.string(), (start, rest) => {
      expect(() => parseLink(`minuta://${start}${rest}`)).not.toThrow();
    }),
  );
});

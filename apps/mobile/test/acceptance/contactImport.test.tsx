import { screen } from '@testing-library/react-native';

import type { PickedFile } from '../../src/device/files';
import { MAX_CONTACT_FILE_BYTES } from '../../src/state/contactImport';
import { buildPickedFile } from '../support/device/files';
import { renderSignedInApp } from '../support/renderApp';
import { createServerRecord, listServerRecords } from '../support/server';
import { pressButton, pressControl, setOnline } from '../support/userActions';

const CONTACT_FILE = buildPickedFile(
  'contacts.csv',
  [
    'Name,E-mail,Phone,Company',
    'Rui Costa,rui@alder.example,,Alder Foods',
    'Ana Lima,ana@rio.example,ask reception,',
    'R. Costa,rui@alder.example,,',
    'Lucía Prado,lucia at prado,,',
  ].join('\n'),
);

async function renderImport(file: PickedFile = CONTACT_FILE) {
  const app = await renderSignedInApp();
  app.device.files.pickFile.mockResolvedValue(file);
  await pressButton('Settings');
  await pressButton('Import contacts');
  return app;
}

it('creates nothing for a preview', async () => {
  const { account } = await renderImport();

  await pressButton('Choose a file');

  await screen.findByText('ana@rio.example · Phone kept in the notes');
  expect(await listServerRecords(account, 'contact')).toEqual([]);
});

it.each([
  ['New companies (1)', 'newCompanyNames', /Alder Foods/],
  ['Duplicates (1)', 'duplicates', /Row 4 · R. Costa.*Same e-mail as row 2/],
  ['Problems (1)', 'rowErrors', /Row 5 · Lucía Prado.*The e-mail isn't valid/],
])('previews the tab %s', async (tabName, testId, expectedText) => {
  await renderImport();
  await pressButton('Choose a file');

  await pressControl('tab', tabName);

  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText);
});

it('names the existing contact that a row duplicates', async () => {
  const { account } = await renderImport();
  await createServerRecord(account, 'contact', { fullName: 'Aninha', email: 'ana@rio.example' });
  await pressButton('Choose a file');

  await pressControl('tab', 'Duplicates (2)');

  expect(screen.getByText('Same e-mail as Aninha')).toBeOnTheScreen();
});

it('creates the contacts on confirmation', async () => {
  const { session } = await renderImport();
  await pressButton('Choose a file');

  await pressButton('Import 2 contacts');

  await screen.findByText('2 contacts imported.');
  expect(session.store.getState().records.contact.size).toBe(2);
});

it('adds nothing twice when the reply to the confirmation is lost', async () => {
  const { account, device } = await renderImport();
  await pressButton('Choose a file');
  await screen.findByText('Rui Costa');
  device.network.dropReplyOnce('POST /contacts/import');
  await pressButton('Import 2 contacts');

  await pressButton('Import 2 contacts');

  await screen.findByText('These contacts are already in your account.');
  expect(await listServerRecords(account, 'contact')).toHaveLength(2);
});

it('refuses a file over the size limit without sending it', async () => {
  const { device } = await renderImport({ ...CONTACT_FILE, size: MAX_CONTACT_FILE_BYTES + 1 });

  await pressButton('Choose a file');

  await screen.findByText(/larger than 20 MB/);
  expect(device.network.requestLog).not.toContain('POST /contacts/import');
});

it.each([
  ['unsupported_file', 'Minutes of the board', /Save an Excel file as CSV/],
  ['malformed_csv', 'Name,E-mail\n"Rui,rui@alder.example\nAna,', /The CSV is damaged/],
  ['too_many_contacts', `Name,E-mail\n${'Rui,\n'.repeat(20_001)}`, /more than 20,000 contacts/],
])('explains the refusal %s', async (_code, content, expectedMessage) => {
  await renderImport(buildPickedFile('contacts.csv', content));

  await pressButton('Choose a file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('retries the chosen file after being offline', async () => {
  const { device } = await renderImport();
  await setOnline(device, false);
  await pressButton('Choose a file');
  await screen.findByText(/You're offline/);
  await setOnline(device, true);

  await pressButton('Retry');

  expect(await screen.findByText('Rui Costa')).toBeOnTheScreen();
});

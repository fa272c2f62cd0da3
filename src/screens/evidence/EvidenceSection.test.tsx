import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  EvidenceFixture,
  importTestFile,
  listCaseFiles,
} from '../../../test/fixtures/evidenceFixture';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { getEvent, insertEvent } from '../../repositories/eventRepository';
import { listEvidence } from '../../repositories/evidenceListRepository';

let app: EvidenceFixture;
let eventId: string;
beforeEach(async () => {
  app = await createCaseFixture();
  await importTestFile(app, 'Letter 2026-03-04.pdf');
  await importTestFile(app, 'Receipt.pdf');
  const event = buildEvent({ caseId: app.caseId, title: 'House valued' });
  await insertEvent(app.database, event);
  eventId = event.id;
  await renderCaseSection(app, 'Evidence');
});

async function selectAll() {
  await pressControl('Select');
  await pressControl('Select all');
  await screen.findByText(/^[1-9] selected$/);
}

async function chooseDate(date: string) {
  await pressControl('Date');
  fireEvent(await screen.findByTestId('DateTimePicker'), 'change', date);
  await pressControl('Done');
}

test('dating everything under "No date" leaves the other items alone', async () => {
  await pressControl('No date', 'checkbox');
  await selectAll();

  await chooseDate('2026-05-01');

  await screen.findByText('No matches');
  const items = await listEvidence(app.database, { caseId: app.caseId });
  expect(items.map(item => item.originalDate)).toEqual(['2026-03-04', '2026-05-01']);
});

test('asks before a date replaces an existing one', async () => {
  await selectAll();

  await chooseDate('2026-05-01');

  expect(await screen.findByText(/changes the date of 1 item/)).toBeVisible();
});

test('adds the selection to an existing event', async () => {
  await selectAll();

  await pressControl('Add to event');
  await pressControl('An existing event');
  fireEvent.press(await screen.findByText('House valued'));

  await screen.findByText('Added to the event');
  expect((await getEvent(app.database, eventId)).evidenceIds).toHaveLength(2);
});

test('deletes the selection with its files', async () => {
  await selectAll();

  await pressControl('Delete');
  await screen.findByText('Delete 2 items?');
  await pressControl('Delete');

  await screen.findByText('No evidence yet');
  expect(listCaseFiles(app)).toEqual([]);
});

test('pasted text takes its first line as its title', async () => {
  await pressControl('Add evidence');
  await pressControl(/^Paste text/);

  await enterText('Text', 'Holiday plans\nI can take them on the 24th.');
  await pressControl('Save text');

  expect(await screen.findByRole('button', { name: /^Holiday plans, E-3, Text/ })).toBeVisible();
});

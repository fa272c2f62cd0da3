import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildLogEntry } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  enterText,
  pickDateTime,
  pressControl,
  renderCaseSection,
} from '../../../test/fixtures/renderApp';
import { listDraftFormNames } from '../../repositories/draftRepository';
import { listEvents } from '../../repositories/eventRepository';
import { getLogEntry, insertLogEntry } from '../../repositories/logEntryRepository';

async function openNewEntry() {
  const app = await createCaseFixture();
  await renderCaseSection(app, 'Log');
  await pressControl('New entry');
  return app;
}

async function openStoredEntry() {
  const app = await createCaseFixture();
  const entry = buildLogEntry({ caseId: app.caseId, mood: 2, body: 'I cried in the car.' });
  await insertLogEntry(app.database, entry);
  await renderCaseSection(app, 'Log');
  fireEvent.press(await screen.findByTestId('log-row'));
  return { ...app, entry };
}

test('lists a new entry under its month, with its day and mood', async () => {
  await openNewEntry();

  await enterText('Entry', 'Handover went calmly.');
  await pressControl('Good', 'radio');
  await pressControl('Save entry');

  expect(await screen.findByTestId('log-row')).toHaveTextContent(
    /Saturday 9.*GoodHandover went calmly\./,
  );
  expect(screen.getAllByLabelText('January 2027, 1 entry')).not.toHaveLength(0);
});

test('flags an entry with a future date', async () => {
  await openNewEntry();

  await enterText('Entry', 'Questions for the meeting');
  await pickDateTime('Date', '2027-01-10');
  await pressControl('Save entry');

  expect(await screen.findByTestId('log-row')).toHaveTextContent(/Future date/);
});

test('refuses a blank entry', async () => {
  await openNewEntry();

  await enterText('Entry', ' \n');
  await pressControl('Save entry');

  expect(await screen.findByText('Write something before you save')).toBeOnTheScreen();
});

test('refuses an entry above the length limit and keeps its text', async () => {
  await openNewEntry();
  const body = 'a'.repeat(50_001);

  await enterText('Entry', body);
  await pressControl('Save entry');

  await screen.findAllByText('Use 50,000 characters or fewer');
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue(body);
});

test('offers the draft of a new entry after the app was killed', async () => {
  const app = await openNewEntry();
  await enterText('Entry', 'Half a thought');
  await waitFor(async () =>
    expect(await listDraftFormNames(app.database, app.caseId)).not.toEqual([]),
  );

  screen.unmount();
  await renderCaseSection(app, 'Log');
  await pressControl('Continue');

  expect(await screen.findByLabelText('Entry')).toHaveDisplayValue('Half a thought');
});

test('clears the mood of an entry', async () => {
  const { database, entry } = await openStoredEntry();

  await pressControl('Edit entry');
  await pressControl('Clear mood');
  await pressControl('Save entry');
  await screen.findByText('Entry saved');

  expect((await getLogEntry(database, entry.id)).mood).toBeNull();
});

test('shows when an entry was written and last edited', async () => {
  await openStoredEntry();

  await pressControl('Edit entry');
  await enterText('Entry', 'A hard evening.');
  await pressControl('Save entry');

  expect(
    await screen.findByText(/^Written Dec 4, 2026 at 6:00 PM Last edited Jan 9, 2027/),
  ).toBeOnTheScreen();
});

test('adds an entry to the timeline without copying its text', async () => {
  const { database, caseId, entry } = await openStoredEntry();

  await pressControl('Add to timeline');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  await enterText('Title', 'Late pickup');
  await pressControl('Save event');
  await screen.findByText('Event saved');

  expect(await listEvents(database, { caseId })).toMatchObject([
    { date: entry.date, logIds: [entry.id], description: null },
  ]);
});

test('deletes an entry after a confirmation', async () => {
  await openStoredEntry();

  await pressControl('Delete entry');
  await pressControl('Delete');

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent, buildLogEntry } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  enterText,
  pickDateTime,
  pressControl,
  renderCaseSection,
} from '../../../test/fixtures/renderApp';
import { insertEvent, listEvents } from '../../repositories/eventRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';

async function renderTimeline() {
  const app = await createCaseFixture();
  const { database, caseId } = app;
  await insertEvent(
    database,
    buildEvent({ caseId, title: 'Transfer', category: 'finance', date: '2026-05-01' }),
  );
  await insertEvent(
    database,
    buildEvent({ caseId, title: 'Hearing', category: 'court', date: '2026-06-01' }),
  );
  await renderCaseSection(app);
  return app;
}

async function saveNewEvent(title) {
  await enterText('Title', title);
  await pressControl('Save event');
  return screen.findByText(title);
}

test('a new event needs only a title and is dated today', async () => {
  const { database, caseId, clock } = await renderTimeline();
  clock.setTime('2027-01-09T23:55');

  await pressControl('Add event');
  await saveNewEvent('Late call');

  expect((await listEvents(database, { caseId })).at(-1)).toMatchObject({
    title: 'Late call',
    date: '2027-01-09',
  });
});

test('the form flags a future date', async () => {
  await renderTimeline();

  await pressControl('Add event');
  await pickDateTime('Date', '2027-02-09');

  expect(await screen.findByText('Future date')).toBeOnTheScreen();
});

test('the sort order is remembered after a restart', async () => {
  const app = await renderTimeline();
  fireEvent.press((await screen.findAllByText('Oldest first'))[0]);
  await screen.findAllByText('Newest first');
  screen.unmount();

  await renderCaseSection(app);

  expect((await screen.findAllByTestId('event-row'))[0]).toHaveTextContent(/Hearing/);
});

test('"Clear filters" brings the events back', async () => {
  await renderTimeline();
  await pressControl('Children', 'checkbox');

  await pressControl('Clear filters');

  expect(await screen.findByText('Transfer')).toBeOnTheScreen();
});

test('a saved event is shown although the filter excluded it', async () => {
  await renderTimeline();
  await pressControl('Finance', 'checkbox');

  await pressControl('Add event');

  expect(await saveNewEvent('Uncategorized')).toBeOnTheScreen();
});

test('an item chosen in the link picker is saved with the event', async () => {
  const { database, caseId } = await renderTimeline();
  const entry = buildLogEntry({ caseId });
  await insertLogEntry(database, entry);

  await pressControl('Add event');
  await pressControl('Link evidence, recording or log');
  await pressControl(/A quiet day/, 'checkbox');
  await pressControl('Done · 1 linked');
  await saveNewEvent('Linked');

  expect((await listEvents(database, { caseId })).at(-1).logIds).toEqual([entry.id]);
});

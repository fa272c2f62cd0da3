import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { listDraftFormNames } from '../../repositories/draftRepository';
import { listEvents } from '../../repositories/eventRepository';

async function typeNewEvent() {
  const app = await createCaseFixture();
  await renderCaseSection(app);
  await pressControl('Add event');
  await enterText('Title', 'Half a thought');
  await waitFor(async () =>
    expect(await listDraftFormNames(app.database, app.caseId)).toHaveLength(1),
  );
  return app;
}

test('offers typed text again after a restart', async () => {
  const app = await typeNewEvent();
  screen.unmount();

  await renderCaseSection(app);
  await pressControl('Continue');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half a thought');
});

test('"Keep editing" stays on the form', async () => {
  await typeNewEvent();

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half a thought');
});

test('"Discard" deletes the draft', async () => {
  const { database, caseId } = await typeNewEvent();

  await pressControl('Close');
  await pressControl('Discard');
  await screen.findByText('No events yet');

  expect(await listDraftFormNames(database, caseId)).toEqual([]);
});

test('saving deletes the draft', async () => {
  const { database, caseId } = await typeNewEvent();

  await pressControl('Save event');
  await screen.findByTestId('event-row');

  expect(await listDraftFormNames(database, caseId)).toEqual([]);
});

test('a double tap saves once', async () => {
  const { database, caseId } = await typeNewEvent();
  const saveButton = screen.getByRole('button', { name: 'Save event' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findAllByTestId('event-row');

  expect(await listEvents(database, { caseId })).toHaveLength(1);
});

test('a failed save keeps the typed text', async () => {
  const { database } = await typeNewEvent();
  jest.spyOn(console, 'warn').mockImplementation();
  await database.execute(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON events BEGIN SELECT RAISE(ABORT, 'injected failure'); END",
  );

  await pressControl('Save event');
  await screen.findByText(/could not be saved/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half a thought');
});

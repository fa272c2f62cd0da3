import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildCase, buildEvent } from '../../../test/builders';
import { createAppFixture } from '../../../test/fixtures/appFixture';
import { enterText, pressControl, renderCasesScreen } from '../../../test/fixtures/renderApp';
import { insertCase } from '../../repositories/caseRepository';
import { insertEvent } from '../../repositories/eventRepository';

const WITH_HIDDEN = { includeHiddenElements: true };

function listMountedEventTitles() {
  return screen
    .queryAllByTestId('event-row', WITH_HIDDEN)
    .map(row => within(row).getByText(/^Event \d$/, WITH_HIDDEN).props.children);
}

/** The Cases screen lists "Case 1" to "Case 4". Each has one event, dated tomorrow. */
async function renderPreloadedCases() {
  const app = await createAppFixture();
  for (const number of [1, 2, 3, 4]) {
    const record = buildCase({ title: `Case ${number}`, updatedAt: app.clock.now() - number });
    await insertCase(app.database, record);
    await insertEvent(
      app.database,
      buildEvent({ caseId: record.id, title: `Event ${number}`, date: '2027-01-10' }),
    );
  }
  await renderCasesScreen(app);
  await waitFor(() => expect(listMountedEventTitles()).toEqual(['Event 1', 'Event 2', 'Event 3']));
  return app;
}

test('preloaded cases are hidden from screen readers', async () => {
  await renderPreloadedCases();

  expect(screen.queryByTestId('event-row')).toBeNull();
});

test('a preloaded case shows its rows without loading', async () => {
  await renderPreloadedCases();

  fireEvent.press(screen.getByText('Case 2'));

  expect(screen.getByTestId('event-row')).toHaveTextContent(/Event 2/);
});

test.each([2, 4])('opening case %d unmounts the other cases', async number => {
  await renderPreloadedCases();

  fireEvent.press(screen.getByText(`Case ${number}`));
  await screen.findByTestId('event-row');

  expect(listMountedEventTitles()).toEqual([`Event ${number}`]);
});

test('a row that was preloaded opens its event', async () => {
  await renderPreloadedCases();
  fireEvent.press(screen.getByText('Case 1'));

  fireEvent.press(within(screen.getByTestId('event-row')).getByRole('button'));

  expect(await screen.findByText(/^Written/)).toBeOnTheScreen();
});

test('a new case shows none of the preloaded events', async () => {
  await renderPreloadedCases();

  await pressControl('New case');
  await enterText('Title', 'Case 5');
  await pressControl('Save case');
  await screen.findByText('No events yet');

  expect(listMountedEventTitles()).toEqual([]);
});

test('returning to the Cases screen preloads the cases again', async () => {
  await renderPreloadedCases();
  fireEvent.press(screen.getByText('Case 4'));

  await pressControl('Back');

  await waitFor(() => expect(listMountedEventTitles()).toEqual(['Event 1', 'Event 2', 'Event 3']));
});

test('an event that was preloaded yesterday is no longer flagged as future', async () => {
  const { clock, lifecycle } = await renderPreloadedCases();
  const countFlags = () => screen.queryAllByText('Future date', WITH_HIDDEN).length;
  const flagCountBefore = countFlags();

  clock.setTime('2027-01-10T08:00');
  act(() => lifecycle.emitState('active'));

  expect([flagCountBefore, countFlags()]).toEqual([3, 0]);
});

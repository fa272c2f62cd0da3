import { screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../fixtures/appFixture';
import { enterText, pickDateTime, pressControl, renderCaseSection } from '../fixtures/renderApp';

async function addEvent(title, date) {
  await pressControl('Add event');
  await enterText('Title', title);
  await pickDateTime('Date', date);
  await pressControl('Save event');
  await screen.findByText(title);
}

test('acceptance check 4: an event on 1 May is listed before one on 3 May that was added first', async () => {
  await renderCaseSection(await createCaseFixture());

  await addEvent('Third of May', '2026-05-03');
  await addEvent('First of May', '2026-05-01');

  await waitFor(() => expect(screen.getAllByTestId('event-row')).toHaveLength(2));
  const [firstRow, secondRow] = screen.getAllByTestId('event-row');
  expect(firstRow).toHaveTextContent(/First of May/);
  expect(secondRow).toHaveTextContent(/Third of May/);
});

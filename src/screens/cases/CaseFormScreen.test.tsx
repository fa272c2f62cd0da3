import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/builders';
import { createAppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  enterText,
  pressControl,
  renderCaseSection,
  renderCasesScreen,
} from '../../../test/fixtures/renderApp';
import { insertEvent } from '../../repositories/eventRepository';

async function openDeletionDialog() {
  const app = await createCaseFixture();
  await insertEvent(app.database, buildEvent({ caseId: app.caseId }));
  await renderCaseSection(app);
  await screen.findByTestId('event-row');
  await pressControl('Case menu');
  await pressControl('Edit case');
  await pressControl('Delete case');
}

test.each([
  ['spaces', '  ', 'Give the case a title'],
  ['81 characters', 'x'.repeat(81), 'Use 80 characters or fewer'],
  ['80 emoji', '🏠'.repeat(80), 'No events yet'],
])('validates a title of %s', async (_description, title, expectedText) => {
  await renderCasesScreen(await createAppFixture());
  await pressControl('New case');

  await enterText('Title', title);
  await pressControl('Save case');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the deletion dialog names what will be removed', async () => {
  await openDeletionDialog();

  expect(
    await screen.findByText(/1 event\. This cannot be undone.*ask a lawyer/),
  ).toBeOnTheScreen();
});

test('a confirmed deletion returns to the empty Cases screen', async () => {
  await openDeletionDialog();

  await pressControl('Delete');

  expect(await screen.findByText('Create your first case')).toBeOnTheScreen();
});

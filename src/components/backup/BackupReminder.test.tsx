import { screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { pressControl, renderCasesScreen } from '../../../test/fixtures/renderApp';

// The fixture's case was created 36 days before the time of its clock.

test('opens the Backup screen', async () => {
  await renderCasesScreen(await createCaseFixture());

  await pressControl('Make a backup');

  expect(await screen.findByLabelText('Passphrase again')).toBeOnTheScreen();
});

test('disappears when it is dismissed', async () => {
  await renderCasesScreen(await createCaseFixture());

  await pressControl('Dismiss');

  await waitFor(() => expect(screen.queryByText('Make a backup')).toBeFalsy());
});

import { screen } from '@testing-library/react-native';
import { createCaseFixture } from '../../test/fixtures/appFixture';
import { renderApp } from '../../test/fixtures/renderApp';
import { deleteAllData } from '../usecases/settings/deleteAllData';

test('a launch that cannot finish a wipe says so', async () => {
  const app = await createCaseFixture();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.fileStore, 'deletePath').mockRejectedValue(new Error('injected failure'));
  await deleteAllData(app);

  renderApp(app);

  expect(await screen.findByText('Deleting did not finish')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import { pressControl } from '../../../test/fixtures/renderApp';
import { enterPin, renderUnlockedApp, suspendApp } from '../../../test/fixtures/renderLock';
import { addEvent, stubPrinter } from '../../../test/fixtures/reportFixture';

test('shows a report that finished while the app was locked', async () => {
  const app = await createLockFixture({ autoLockSeconds: 0 });
  await addEvent(app);
  let finishPrinting = () => {};
  const printing = new Promise<number>(resolve => (finishPrinting = () => resolve(1)));
  stubPrinter(app, () => printing);
  await renderUnlockedApp(app);
  await pressControl(/Separation 2026/);
  await pressControl('Reports', 'tab');
  await pressControl('New report');
  await pressControl('Generate');
  await screen.findByRole('button', { name: 'Stop' });

  await suspendApp(app, 1000);
  finishPrinting();
  await enterPin(PIN);

  expect(await screen.findByTestId('PdfView')).toBeOnTheScreen();
});

import { createTestServices } from '../../../test/fixtures/appFixture';
import { AppServices } from '../../types/dependencies';
import { trackSystemUi } from './trackSystemUi';

const SYSTEM_UI_CALLS: Record<string, (services: AppServices) => Promise<unknown>> = {
  pickMedia: ({ pickers }) => pickers.pickMedia(),
  takePhoto: ({ pickers }) => pickers.takePhoto(),
  pickDocuments: ({ pickers }) => pickers.pickDocuments({ allowMultiple: true }),
  requestPermission: ({ permissions }) => permissions.requestPermission('camera'),
  openSheet: ({ shareSheet }) => shareSheet.openSheet({ paths: [], mimeType: 'text/plain' }),
  authenticate: ({ biometrics }) => biometrics.authenticate('Unlock'),
};

test.each(Object.entries(SYSTEM_UI_CALLS))('allows 60 s until %s resolves', async (_, openUi) => {
  const services = trackSystemUi(createTestServices());

  const result = openUi(services);
  expect(services.getSystemUiAllowanceMs()).toBe(60_000);
  await result;

  expect(services.getSystemUiAllowanceMs()).toBe(0);
});

test('ends the allowance when the call rejects', async () => {
  const testServices = createTestServices();
  jest.spyOn(testServices.pickers, 'takePhoto').mockRejectedValue(new Error('no camera'));
  const services = trackSystemUi(testServices);

  await expect(services.pickers.takePhoto()).rejects.toThrow('no camera');

  expect(services.getSystemUiAllowanceMs()).toBe(0);
});

test.each([
  { elapsedMs: 45_000, expectedMs: 15_000 },
  { elapsedMs: 90_000, expectedMs: 0 },
  { elapsedMs: -1, expectedMs: 0 },
])('allows $expectedMs ms after a call has been pending for $elapsedMs ms', row => {
  const testServices = createTestServices();
  jest.spyOn(testServices.pickers, 'pickMedia').mockReturnValue(new Promise(() => undefined));
  const services = trackSystemUi(testServices);

  services.pickers.pickMedia();
  testServices.clock.advanceTime(row.elapsedMs);

  expect(services.getSystemUiAllowanceMs()).toBe(row.expectedMs);
});

import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/fixtures/appFixture';
import { PIN, reduceKeyDerivationCost, WRONG_PIN } from '../../../test/fixtures/lockFixture';
import { pressControl, renderApp } from '../../../test/fixtures/renderApp';
import { enterPin } from '../../../test/fixtures/renderLock';

async function renderLockSetup(services = createTestServices()) {
  reduceKeyDerivationCost(services);
  renderApp(services);
  await pressControl('I understand');
}

async function renderBiometricOffer() {
  const services = createTestServices();
  services.biometrics.sensor = { status: 'available', kind: 'touchId' };
  await renderLockSetup(services);
  await enterPin(PIN);
  await enterPin(PIN);
  return services;
}

async function pressDigits(digits: string) {
  for (const digit of digits) {
    await pressControl(digit);
  }
}

test('requires at least 4 digits', async () => {
  await renderLockSetup();

  await pressDigits('1234');
  await pressControl('Delete last digit');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('ignores a ninth digit', async () => {
  await renderLockSetup();

  await pressDigits('123456789');

  expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
});

test('starts over when the second entry differs', async () => {
  await renderLockSetup();

  await enterPin(PIN);
  await enterPin(WRONG_PIN);

  expect(screen.getByText(/did not match/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Choose a PIN' })).toBeOnTheScreen();
});

test('offers biometrics turned off, with a warning about other enrolled people', async () => {
  await renderBiometricOffer();

  expect(await screen.findByRole('switch', { name: /Touch ID/ })).not.toBeChecked();
  expect(screen.getByText(/Every face or finger enrolled/)).toBeOnTheScreen();
});

test('turns biometrics on after a successful scan', async () => {
  await renderBiometricOffer();

  await pressControl(/Touch ID/, 'switch');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('leaves biometrics off after a failed scan', async () => {
  const { biometrics } = await renderBiometricOffer();
  biometrics.scanResult = 'failed';

  await pressControl(/Touch ID/, 'switch');

  await screen.findByText(/did not succeed/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

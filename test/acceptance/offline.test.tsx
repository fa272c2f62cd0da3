import { Socket } from 'node:net';
import { screen, waitFor } from '@testing-library/react-native';
import { insertEvent } from '../../src/repositories/eventRepository';
import { buildEvent } from '../builders';
import { toPickedFile } from '../fakes/fakePickers';
import { createAppFixture, createCaseFixture, createTestServices } from '../fixtures/appFixture';
import { saveBackupFile, TEST_PASSPHRASE } from '../fixtures/backupFiles';
import { PICKUP_CHAT } from '../fixtures/chatFixture';
import { createImage, createPdf } from '../fixtures/evidenceFiles';
import { createLockFixture, PIN } from '../fixtures/lockFixture';
import {
  enterText,
  pressControl,
  renderApp,
  renderCaseSection,
  renderCasesScreen,
} from '../fixtures/renderApp';
import { enterPin, openSettings, renderUnlockedApp, requestWipe } from '../fixtures/renderLock';
import { recordOnScreen, renderRecorder } from '../fixtures/renderRecorder';
import { writeTestFile } from '../fixtures/testFiles';

const accessNetwork = jest.fn(() => {
  throw new Error('network access in airplane mode');
});

beforeAll(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    Object.defineProperty(globalThis, name, { value: accessNetwork, configurable: true });
  }
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(accessNetwork);
});

// This also catches a request whose error the app swallowed.
afterEach(() => expect(accessNetwork).not.toHaveBeenCalled());

afterAll(() => jest.restoreAllMocks());

describe('acceptance check 11: with the network APIs set to throw', () => {
  test('the first run leads to a new case', async () => {
    renderApp(createTestServices());

    await pressControl('I understand');
    await enterPin(PIN);
    await enterPin(PIN);
    await pressControl('New case');
    await enterText('Title', 'House sale');
    await pressControl('Save case');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  test('an event is saved and found by a search', async () => {
    await renderCaseSection(await createCaseFixture());

    await pressControl('Add event');
    await enterText('Title', 'Late handover');
    await pressControl('Save event');
    await pressControl('Search');
    await enterText('Search this case', 'handover');

    expect(await screen.findByText('handover')).toBeOnTheScreen();
  });

  test.each([
    { source: 'Photo/video from library', fileName: 'photo.jpg', createContent: createImage },
    { source: 'Take photo', fileName: 'photo.jpg', createContent: createImage },
    { source: 'Document/file', fileName: 'statement.pdf', createContent: createPdf },
    { source: 'Document/file', fileName: 'chat.txt', createContent: () => PICKUP_CHAT },
  ])('$source imports $fileName', async ({ source, fileName, createContent }) => {
    const app = await createCaseFixture();
    app.pickers.nextFiles = [toPickedFile(writeTestFile(fileName, await createContent()))];
    await renderCaseSection(app, 'Evidence');

    await pressControl('Add evidence');
    await pressControl(new RegExp(`^${source}`));

    expect(await screen.findByText('Added as E-1')).toBeOnTheScreen();
  });

  test('pasted text is saved', async () => {
    await renderCaseSection(await createCaseFixture(), 'Evidence');

    await pressControl('Add evidence');
    await pressControl(/^Paste text/);
    await enterText('Text', 'I will be late on Friday.');
    await pressControl('Save text');

    expect(await screen.findByText('The text is in your evidence')).toBeOnTheScreen();
  });

  test('a recording is saved and played', async () => {
    const app = await createCaseFixture();
    await renderRecorder(app);

    await recordOnScreen(app, 2000);
    await pressControl('Stop');
    await pressControl('Play R-1');

    await waitFor(() => expect(app.audioPlayer.isPlaying).toBe(true));
  });

  test('a log entry is saved', async () => {
    await renderCaseSection(await createCaseFixture(), 'Log');

    await pressControl('New entry');
    await enterText('Entry', 'A quiet day.');
    await pressControl('Save entry');

    expect(await screen.findByText('A quiet day.')).toBeOnTheScreen();
  });

  test('a report is generated and shared', async () => {
    const app = await createCaseFixture();
    await insertEvent(app.database, buildEvent({ caseId: app.caseId }));
    await renderCaseSection(app, 'Reports');

    await pressControl('New report');
    await pressControl('Generate');
    await pressControl('Share');
    await pressControl('Continue');

    await waitFor(() => expect(app.shareSheet.sharedPaths).toHaveLength(1));
  });

  test('a backup is made', async () => {
    await renderCasesScreen(await createCaseFixture());

    await openSettings();
    await pressControl(/^Backup file/);
    await enterText('Passphrase', TEST_PASSPHRASE);
    await enterText('Passphrase again', TEST_PASSPHRASE);
    await pressControl('Make backup file');

    expect(await screen.findByText('Checked and ready to save')).toBeOnTheScreen();
  });

  test('a backup is restored', async () => {
    const app = await createAppFixture();
    app.pickers.nextFiles = [toPickedFile(await saveBackupFile(await createCaseFixture()))];
    await renderCasesScreen(app);

    await pressControl('Restore from a backup file');
    await pressControl('Choose the file');
    await enterText('Passphrase', TEST_PASSPHRASE);
    await pressControl('Open backup');
    await pressControl(/^Restore/);

    expect(await screen.findByText('1 case restored')).toBeOnTheScreen();
  });

  test('all data is deleted', async () => {
    await renderUnlockedApp(await createLockFixture());

    await openSettings();
    await requestWipe();
    await enterPin(PIN);

    expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
  });
});

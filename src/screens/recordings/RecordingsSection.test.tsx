import { basename } from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRecording } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createTestRecording } from '../../../test/fixtures/recordingFixture';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { listEvents } from '../../repositories/eventRepository';
import { insertRecording } from '../../repositories/recordingRepository';
import { resolveDataPath } from '../../utils/paths';

async function renderTwoRecordings() {
  const app = await createCaseFixture();
  const recordings = [await createTestRecording(app), await createTestRecording(app)];
  await renderCaseSection(app, 'Recordings');
  return { ...app, recordings };
}

async function playFirstRecording() {
  const app = await renderTwoRecordings();
  await pressControl('Play R-1');
  await waitFor(() => expect(app.audioPlayer.isPlaying).toBe(true));
  return app;
}

async function openFirstRecording() {
  const app = await renderTwoRecordings();
  await pressControl(/R-1 · 1:12/);
  return app;
}

describe('playback', () => {
  test('replaces the playing recording with the next one that is played', async () => {
    const { audioPlayer, fileStore, recordings } = await playFirstRecording();

    await pressControl('Play R-2');
    await screen.findByText(/^R-2 · Recording/);

    const loadedPath = resolveDataPath(fileStore, recordings[1].fileUri);
    await waitFor(() => expect(audioPlayer).toMatchObject({ loadedPath, isPlaying: true }));
    expect(screen.getByRole('button', { name: 'Play R-1' })).toBeOnTheScreen();
  });

  test.each([
    ['the player is closed', 'Close player', 'button'],
    ['another screen covers the list', 'Search', 'button'],
    ['another section is opened', 'Log', 'tab'],
  ])('stops when %s', async (_situation, label, role) => {
    const { audioPlayer } = await playFirstRecording();

    await pressControl(label, role);

    await waitFor(() => expect(audioPlayer.isPlaying).toBe(false));
  });

  test('can be controlled after the list has recycled the playing row', async () => {
    const app = await createCaseFixture();
    await createTestRecording(app);
    for (let number = 2; number <= 60; number += 1) {
      await insertRecording(app.database, buildRecording({ caseId: app.caseId, number }));
    }
    await renderCaseSection(app, 'Recordings');
    await pressControl('Play R-1');

    fireEvent.scroll(screen.getByText(/^R-1 · 1:12/), {
      nativeEvent: { contentOffset: { x: 0, y: 4000 } },
    });
    await waitFor(() => expect(screen.queryByText(/^R-1 · 1:12/)).not.toBeOnTheScreen());
    await pressControl('Skip forward 15 seconds');

    await waitFor(() =>
      expect(app.audioPlayer).toMatchObject({ isPlaying: true, positionMs: 15_000 }),
    );
  });
});

test('lists the new title and notes of an edited recording', async () => {
  await openFirstRecording();

  await pressControl('Edit title and notes');
  await enterText('Title', 'After the handover');
  await enterText('Notes', 'In the car');
  await pressControl('Save changes');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /After the handover/ })).toHaveTextContent(
    /In the car/,
  );
});

test('refuses a blank title', async () => {
  await openFirstRecording();

  await pressControl('Edit title and notes');
  await enterText('Title', ' ');
  await pressControl('Save changes');

  expect(await screen.findByText('Give the recording a title')).toBeOnTheScreen();
});

test('adds a recording to the timeline at the date and time of its start', async () => {
  const { database, caseId, recordings } = await openFirstRecording();

  await pressControl('Add to timeline');
  await pressControl('Save event');
  await screen.findByText('Event saved');

  expect(await listEvents(database, { caseId })).toMatchObject([
    { date: '2027-01-09', time: '10:00', recordingIds: [recordings[0].id] },
  ]);
});

test('shares the file only after the legal reminder', async () => {
  const { shareSheet } = await openFirstRecording();

  await pressControl('Share recording');
  await screen.findByText('Before you share');
  expect(shareSheet.sharedPaths).toEqual([]);
  await pressControl('Continue');

  await waitFor(() => expect(shareSheet.sharedPaths).toHaveLength(1));
  expect(basename(shareSheet.sharedPaths[0])).toMatch(/^R-1 Recording Jan 9, 2027.*\.aac$/);
});

test('removes a deleted recording from the list', async () => {
  await openFirstRecording();

  await pressControl('Delete recording');
  await pressControl('Delete');

  await waitFor(() => expect(screen.getByTestId('recording-row')).toHaveTextContent(/R-2/));
});

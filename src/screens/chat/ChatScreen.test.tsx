import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  AMBIGUOUS_CHAT,
  buildLongChat,
  buildZip,
  importChat,
  insertPendingChat,
  PICKUP_CHAT,
} from '../../../test/fixtures/chatFixture';
import { createPdf } from '../../../test/fixtures/evidenceFiles';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { getChatDetails } from '../../repositories/chatRepository';
import { getEvent, listCitingEvents } from '../../repositories/eventRepository';
import { listEvidence } from '../../repositories/evidenceListRepository';

async function openChat(app: AppFixture) {
  await renderCaseSection(app, 'Evidence');
  await pressControl(/^Chat with Sam/);
}

async function openImportedChat(content: string | Uint8Array) {
  const app = await createCaseFixture();
  const { id: evidenceId } = await importChat(app, content);
  await openChat(app);
  return { ...app, evidenceId };
}

async function openAttachment() {
  const app = await openImportedChat(
    await buildZip({
      '_chat.txt': '[14.02.26, 22:35:10] Sam: <attached: Quote.pdf>',
      'Quote.pdf': await createPdf(),
    }),
  );
  await pressControl(/Quote\.pdf/);
  await screen.findByText('Add as evidence');
  return app;
}

async function saveEventForSelection() {
  await pressControl(/^Add \d+ messages? to timeline/);
  await enterText('Title', 'Missed pickup');
  await pressControl('Save event');
  await screen.findAllByText('On timeline');
}

test('shows the message count, the period and each day', async () => {
  await openImportedChat(PICKUP_CHAT);

  expect(await screen.findByText('Friday, Dec 4, 2026')).toBeVisible();
  expect(screen.getByText('E-1 · 5 messages')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Nov 30, 2026 – Dec 4, 2026/ })).toBeVisible();
});

test('shows the plain text with one tap', async () => {
  await openImportedChat(PICKUP_CHAT);

  await pressControl('Plain text', 'checkbox');

  expect(await screen.findByText('11/30/26, 9:47 PM - Sam: I know.')).toBeVisible();
});

test('creates an event with the time of the earliest selected message and a link to each', async () => {
  const { database, evidenceId } = await openImportedChat(PICKUP_CHAT);
  await pressControl(/Something came up/, 'checkbox');
  await pressControl(/I know/, 'checkbox');

  await saveEventForSelection();

  const [{ id: eventId }] = await listCitingEvents(database, evidenceId);
  expect(await getEvent(database, eventId)).toMatchObject({
    date: '2026-11-30',
    time: '21:47',
    messageLinks: [
      { evidenceId, messageIndex: 2 },
      { evidenceId, messageIndex: 4 },
    ],
  });
});

test('ends the selection when its event is saved', async () => {
  await openImportedChat(PICKUP_CHAT);
  await pressControl(/I know/, 'checkbox');

  await saveEventForSelection();

  expect(screen.getByRole('checkbox', { name: /I know/ })).not.toBeChecked();
});

test('asks for the date order and applies the answer', async () => {
  await openImportedChat(AMBIGUOUS_CHAT);
  await screen.findByText('Which day is 2/4/26?');

  await pressControl(/Apr 2, 2026/);

  expect(await screen.findByRole('button', { name: 'Apr 2, 2026. Jump to date' })).toBeVisible();
});

test('finishes an interrupted import when the chat is opened', async () => {
  const app = await createCaseFixture();
  await insertPendingChat(app, PICKUP_CHAT);

  await openChat(app);

  expect(await screen.findByText('I know.')).toBeVisible();
});

test('saves which name is the user’s', async () => {
  const { database, evidenceId } = await openImportedChat(PICKUP_CHAT);

  await pressControl('Choose');
  await pressControl('Alex', 'radio');

  await waitFor(async () =>
    expect((await getChatDetails(database, evidenceId)).ownSender).toBe('Alex'),
  );
});

test('shows the rest of a long message on request', async () => {
  await openImportedChat(`2/14/26, 9:00 - Sam: ${'word '.repeat(400)}ending`);

  await pressControl('Show more of this message');

  expect(await screen.findByText(/ending$/)).toBeVisible();
});

test('opens at the message that case search found', async () => {
  const app = await createCaseFixture();
  await importChat(app, buildLongChat(2_000));
  await renderCaseSection(app);
  await pressControl(/^Search/);
  await enterText('Search this case', '1503');

  fireEvent.press(await screen.findByTestId('search-hit'));

  expect(await screen.findByRole('checkbox', { name: /Message 1503/ })).toBeVisible();
});

test('adds an attachment as evidence, with a note of where it came from', async () => {
  const { database, caseId } = await openAttachment();

  await pressControl('Add as evidence');

  await screen.findByText('Added as E-2');
  expect(await listEvidence(database, { caseId })).toContainEqual(
    expect.objectContaining({
      kind: 'pdf',
      sourceNote: expect.stringContaining('Attachment in chat E-1 · Sam · Feb 14, 2026'),
    }),
  );
});

test('deletes the unpacked copy of an attachment when it is closed', async () => {
  const { fileStore } = await openAttachment();

  await pressControl('Back');

  await waitFor(() => expect(listFilesRecursively(fileStore.cacheDirectory)).toEqual([]));
});

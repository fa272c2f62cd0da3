import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

// The user always dismisses this sheet.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

const mimeType = 'application/pdf';

test('shares one file as an encoded URL with its type', async () => {
  await shareSheet.openSheet({ paths: ['/cache/Report #1.pdf'], mimeType });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/Report%20%231.pdf', type: mimeType }),
  );
});

test('shares several files in one sheet', async () => {
  await shareSheet.openSheet({ paths: ['/cache/1.pdf', '/cache/2.pdf'], mimeType });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: ['file:///cache/1.pdf', 'file:///cache/2.pdf'] }),
  );
});

test('resolves when the user dismisses the sheet', async () => {
  await expect(
    shareSheet.openSheet({ paths: ['/cache/1.pdf'], mimeType }),
  ).resolves.toBeUndefined();
});

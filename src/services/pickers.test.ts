import ImagePicker from 'react-native-image-crop-picker';
import { pick } from '../../test/mocks/documentPicker';
import { createNativeError, setPlatform } from '../../test/mocks/platform';
import { createIncomingFiles } from './incomingFiles';
import { createPickers } from './pickers';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));
jest.mock('@react-native-documents/picker', () => require('../../test/mocks/documentPicker'));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

const { openCamera, openPicker } = jest.mocked(ImagePicker);
const pickers = createPickers(createIncomingFiles());

test('decodes the URL of an iOS document', async () => {
  pick.mockResolvedValue([{ uri: 'file:///tmp/50%25%20a.pdf', name: '50% a.pdf', size: 3 }]);

  expect(await pickers.pickDocuments({ allowMultiple: false })).toEqual([
    { uri: '/tmp/50% a.pdf', fileName: '50% a.pdf', sizeBytes: 3 },
  ]);
});

test('leaves the URI of an Android document encoded', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/pdf%3A1', name: null, size: null }]);

  expect(await pickers.pickDocuments({ allowMultiple: true })).toEqual([
    { uri: 'content://files/pdf%3A1', fileName: null, sizeBytes: null },
  ]);
});

test('picks Android library media with the document picker', async () => {
  setPlatform('android');
  pick.mockResolvedValue([]);

  await pickers.pickMedia();

  expect(pick).toHaveBeenLastCalledWith({
    mode: 'import',
    type: ['image/*', 'video/*'],
    allowMultiSelection: true,
  });
});

test('picks iOS library media without re-encoding', async () => {
  setPlatform('ios');
  openPicker.mockResolvedValue([]);

  await pickers.pickMedia();

  expect(openPicker.mock.lastCall?.[0]).toMatchObject({
    multiple: true,
    compressImageQuality: 1,
    compressVideoPreset: 'Passthrough',
  });
});

test('returns paths for both iOS images and iOS videos', async () => {
  setPlatform('ios');
  openPicker.mockResolvedValue([{ path: '/tmp/a.jpg' }, { path: 'file:///tmp/b.mp4' }]);

  const files = await pickers.pickMedia();

  expect(files.map(file => file.uri)).toEqual(['/tmp/a.jpg', '/tmp/b.mp4']);
});

test('drops the generated name of a camera photo', async () => {
  openCamera.mockResolvedValue({ path: 'file:///Pictures/1.jpg', filename: '1.jpg', size: 3 });

  expect(await pickers.takePhoto()).toEqual([
    { uri: '/Pictures/1.jpg', fileName: null, sizeBytes: 3 },
  ]);
});

test('returns no files for a cancelled document picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickers.pickDocuments({ allowMultiple: true })).toEqual([]);
});

test('returns no files for a cancelled camera', async () => {
  openCamera.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));

  expect(await pickers.takePhoto()).toEqual([]);
});

test.each([
  ['E_NO_CAMERA_PERMISSION', 'cameraDenied'],
  ['E_NO_LIBRARY_PERMISSION', 'libraryDenied'],
  ['E_CANNOT_SAVE_IMAGE', 'E_CANNOT_SAVE_IMAGE'],
])('rejects %s with code %s', async (nativeCode, code) => {
  openCamera.mockRejectedValue(createNativeError(nativeCode));

  await expect(pickers.takePhoto()).rejects.toMatchObject({ code });
});

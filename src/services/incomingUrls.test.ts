import * as device from '../../test/mocks/fileSystem';
import { buildAndroidShareUrl } from '../../test/mocks/linking';
import { toFileUrl } from './fileUrls';
import { resolveIncomingUrl } from './incomingUrls';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));

describe('on Android', () => {
  beforeEach(() => device.createSandbox('android'));

  test('returns every file of a share', async () => {
    const files = [
      { uri: 'content://media/image%3A1', fileName: '50% #1 🙂.png', sizeBytes: 1 },
      { uri: 'content://0@media/2', fileName: 'b.png', sizeBytes: 2 },
    ];

    expect(await resolveIncomingUrl(buildAndroidShareUrl(files))).toEqual(files);
  });

  test('accepts a file whose provider gives no usable name or size', async () => {
    const url = buildAndroidShareUrl([{ uri: 'content://mail/1', sizeBytes: -1 }]);

    expect(await resolveIncomingUrl(url)).toEqual([
      { uri: 'content://mail/1', fileName: null, sizeBytes: null },
    ]);
  });

  test.each([
    'file:///data/data/app.daybinder/files/data/daybinder.sqlite',
    '/data/data/app.daybinder/cache/report.pdf',
    'content://app.daybinder.provider/external_files/photo.jpg',
    'content://0@app.daybinder.rnshare.fileprovider/rnshare2/report.pdf',
    'content://app%2Edaybinder.provider/external_files/photo.jpg',
  ])('drops the private URI %s', async uri => {
    expect(await resolveIncomingUrl(buildAndroidShareUrl([{ uri }]))).toEqual([]);
  });
});

describe('on iOS', () => {
  beforeEach(() => device.createSandbox('ios'));

  test('describes a file in the inbox', async () => {
    const path = device.writeSandboxFile(`${device.DocumentDirectoryPath}/Inbox/50% #1.pdf`, 'abc');

    expect(await resolveIncomingUrl(toFileUrl(path))).toEqual([
      { uri: path, fileName: '50% #1.pdf', sizeBytes: 3 },
    ]);
  });

  test.each(['private.pdf', 'Inbox/../private.pdf', 'Inbox/%2E%2E%2Fprivate.pdf'])(
    'drops Documents/%s, which is outside the inbox',
    async suffix => {
      device.writeSandboxFile(`${device.DocumentDirectoryPath}/private.pdf`);

      const url = `${toFileUrl(device.DocumentDirectoryPath)}/${suffix}`;

      expect(await resolveIncomingUrl(url)).toEqual([]);
    },
  );
});

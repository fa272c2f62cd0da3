import { readInfoPlist, readXmlFile } from './projectFiles';

test('the Android manifest turns backups off', () => {
  const { manifest } = readXmlFile('android/app/src/main/AndroidManifest.xml');

  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('Android excludes all storage from %s', section => {
  const rules = readXmlFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

  expect(rules['data-extraction-rules'][section]).toEqual({
    exclude: domains.map(domain => ({ domain, path: '.' })),
  });
});

test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace', 'NSUbiquitousContainers'])(
  'iOS does not expose files through %s',
  key => {
    expect(readInfoPlist()[key]).toBeFalsy();
  },
);

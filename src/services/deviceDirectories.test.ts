import { readFileSync } from 'node:fs';
import { APPLICATION_ID } from './deviceDirectories';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));

test.each([
  ['android/app/build.gradle', `applicationId = "${APPLICATION_ID}"`],
  ['ios/Daybinder.xcodeproj/project.pbxproj', `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID};`],
])('APPLICATION_ID is the identifier in %s', (path, setting) => {
  expect(readFileSync(path, 'utf8')).toContain(setting);
});

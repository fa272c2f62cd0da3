import { version } from '../../package.json';
import { readXcodeProject } from './projectFiles';

// Gradle reads package.json at build time, whereas `pod install` copies the version.
test('the Xcode project has the version of package.json', () => {
  const versions = readXcodeProject().match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(versions).toEqual([version, version]);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export function resolveProjectPath(path: string) {
  return join(__dirname, '../..', path);
}

export function readProjectFile(path: string) {
  return readFileSync(resolveProjectPath(path), 'utf8');
}

/** Attributes become properties under their qualified name, such as `android:name`. */
export function readXmlFile(path: string) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name.startsWith('uses-permission'),
  }).parse(readProjectFile(path), true);
}

export function readInfoPlist() {
  return plist.parse(readProjectFile('ios/Daybinder/Info.plist'));
}

export function readXcodeProject() {
  return readProjectFile('ios/Daybinder.xcodeproj/project.pbxproj');
}

import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import iconSet from '../../ios/Daybinder/Images.xcassets/AppIcon.appiconset/Contents.json';
import backgroundColorSet from '../../ios/Daybinder/Images.xcassets/Background.colorset/Contents.json';
import { darkTheme, lightTheme } from '../../src/theme/Theme';
import { FONTS } from '../../src/theme/typography';
import {
  readInfoPlist,
  readProjectFile,
  readXcodeProject,
  readXmlFile,
  resolveProjectPath,
} from './projectFiles';

const FONT_FILE_NAMES = Object.values(FONTS)
  .map(fontName => `${fontName}.ttf`)
  .sort();
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

test('assets/fonts holds exactly the fonts of the theme', () => {
  const fileNames = readdirSync(resolveProjectPath('assets/fonts'));

  expect(fileNames.filter(fileName => fileName.endsWith('.ttf'))).toEqual(FONT_FILE_NAMES);
});

test('Android packages the assets directory', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain('assets.srcDir("../../assets")');
});

test('iOS copies assets/fonts into the app bundle', () => {
  expect(readXcodeProject()).toContain('folder; name = fonts; path = ../assets/fonts;');
  expect(readXcodeProject()).toContain('/* fonts in Resources */,');
});

test('iOS registers every text font and the icon font', () => {
  expect(readInfoPlist().UIAppFonts).toEqual([
    ...FONT_FILE_NAMES.map(fileName => `fonts/${fileName}`),
    ...readdirSync(resolveProjectPath(ICON_FONT_DIRECTORY)),
  ]);
});

test.each(iconSet.images)('the iOS icon $size@$scale has that size and no alpha', async image => {
  const path = `ios/Daybinder/Images.xcassets/AppIcon.appiconset/${image.filename}`;
  const size = parseInt(image.size, 10) * parseInt(image.scale, 10);

  expect(await sharp(resolveProjectPath(path)).metadata()).toMatchObject({
    width: size,
    height: size,
    hasAlpha: false,
  });
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])('the Android launch screen in %s has the background of the theme', (directory, theme) => {
  const { resources } = readXmlFile(`android/app/src/main/res/${directory}/colors.xml`);

  expect(resources.color).toContainEqual({
    name: 'app_background',
    '#text': theme.colors.background,
  });
});

test('the iOS launch screen has the backgrounds of both themes', () => {
  const colors = backgroundColorSet.colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(colors).toEqual([lightTheme.colors.background, darkTheme.colors.background]);
});

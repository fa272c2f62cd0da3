import { readFileSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { PLATFORM_NAMES, PlatformName, setPlatform } from '../../test/mocks/platform';
import { createHtmlPrinter, IOS_PRINT_TIMEOUT_MS } from './htmlPrinter';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/mocks/fileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const HTML = '<html><head><title>Report</title></head><body>$& 5</body></html>';
const LAYOUT = { width: 612, height: 792, margins: { top: 10, right: 20, bottom: 30, left: 40 } };
const generateMock = jest.mocked(generatePDF);

async function getNativeOptions(platformName: PlatformName) {
  setPlatform(platformName);
  await createHtmlPrinter().printHtml(HTML, LAYOUT);
  return generateMock.mock.calls[0][0];
}

beforeEach(() => generateMock.mockReset().mockResolvedValue({ filePath: '/cache/1.pdf' }));
afterEach(() => jest.useRealTimers());

test('applies margins on Android with an @page rule', async () => {
  const { html } = await getNativeOptions('android');

  expect(html).toContain('@page { margin: 10pt 20pt 30pt 40pt; }</style></head>');
});

test('applies margins on iOS as the padding of a white page', async () => {
  expect(await getNativeOptions('ios')).toEqual({
    html: expect.not.stringContaining('@page'),
    width: 612,
    height: 792,
    paddingTop: 10,
    paddingRight: 20,
    paddingBottom: 30,
    paddingLeft: 40,
    bgColor: '#FFFFFF',
  });
});

test('gives the iOS document the printable width', async () => {
  const { html } = await getNativeOptions('ios');

  expect(html).toContain('html { width: 552pt; }');
});

test('changes the document only by its own style element', async () => {
  const { html } = await getNativeOptions('android');

  expect(html.replace(/<style>.*<\/style>/, '')).toBe(HTML);
});

test('starts a call only after the previous one has finished', async () => {
  setPlatform('android');
  jest.useFakeTimers();
  generateMock.mockReturnValueOnce(new Promise(() => undefined));
  const printer = createHtmlPrinter();

  printer.printHtml(HTML, LAYOUT);
  printer.printHtml(HTML, LAYOUT);
  await jest.runAllTimersAsync();

  expect(generateMock).toHaveBeenCalledTimes(1);
});

test('times out an iOS call that never finishes, and prints the next', async () => {
  setPlatform('ios');
  jest.useFakeTimers();
  generateMock.mockReturnValueOnce(new Promise(() => undefined));
  const printer = createHtmlPrinter();

  const results = Promise.allSettled([
    printer.printHtml(HTML, LAYOUT),
    printer.printHtml(HTML, LAYOUT),
  ]);
  await jest.advanceTimersByTimeAsync(IOS_PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([{ status: 'rejected' }, { value: '/cache/1.pdf' }]);
});

test.each(PLATFORM_NAMES)('reads a bundled font on %s', async platformName => {
  setPlatform(platformName);

  expect(await createHtmlPrinter().readFontBase64('Inter-Regular')).toBe(
    readFileSync('assets/fonts/Inter-Regular.ttf', 'base64'),
  );
});

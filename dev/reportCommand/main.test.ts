import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AMBIGUOUS_CHAT } from '../../test/fixtures/chatFixture';
import { createImage } from '../../test/fixtures/evidenceFiles';
import { readPdf } from '../../test/fixtures/readPdf';
import { createTestDirectory } from '../../test/fixtures/testFiles';

/** Runs the command from a new directory that holds `files`. */
function runCommand(files: Record<string, string | Buffer>, args: string[]) {
  const directory = createTestDirectory();
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(join(directory, fileName), content);
  }
  const npmArguments = ['--prefix', join(__dirname, '../..'), 'run', '-s', 'report', '--', ...args];
  const { status, stdout, stderr } = spawnSync('npm', npmArguments, {
    cwd: directory,
    encoding: 'utf8',
  });
  const lines: unknown[] = stdout
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
  return { directory, status, stderr, lines };
}

describe('good, missing, ambiguous and repeated inputs', () => {
  let photo: Buffer;
  let lines: unknown[];
  let reportText: string;

  beforeAll(async () => {
    photo = await createImage({ capturedAt: '2026:12:04 17:40:00' });
    const inputs = ['photo.jpg', 'missing.pdf', 'chat.txt', 'photo.jpg'];
    const files = { 'photo.jpg': photo, 'chat.txt': AMBIGUOUS_CHAT };
    const result = runCommand(files, ['--output', 'out/report.pdf', ...inputs]);
    lines = result.lines;
    reportText = readPdf(readFileSync(join(result.directory, 'out/report.pdf'))).text;
  });

  test('get one JSON line each, in order', () => {
    const sha256 = createHash('sha256').update(photo).digest('hex');
    const photoLine = { fileName: 'photo.jpg', kind: 'image', sha256, originalDate: '2026-12-04' };

    expect(lines).toEqual([
      photoLine,
      { fileName: 'missing.pdf', error: expect.stringContaining('no such file') },
      { fileName: 'chat.txt', error: expect.stringContaining('date order') },
      photoLine,
    ]);
  });

  test('give a report of every imported file', () => {
    expect(reportText).toMatch(/Evidence index 3 items \d+ Exhibits 2 images/);
  });
});

test('reads an ambiguous chat in the given date order', () => {
  const args = ['--output', 'report.pdf', '--date-order', 'dmy', 'chat.txt'];

  expect(runCommand({ 'chat.txt': AMBIGUOUS_CHAT }, args)).toMatchObject({
    status: 0,
    lines: [
      {
        kind: 'text',
        messageCount: 1,
        firstMessageAt: '2026-04-02T22:35',
        lastMessageAt: '2026-04-02T22:35',
      },
    ],
  });
});

test('fails with its usage when --output is missing', () => {
  expect(runCommand({}, ['photo.jpg'])).toMatchObject({
    status: 1,
    lines: [],
    stderr: expect.stringContaining('Usage:'),
  });
});

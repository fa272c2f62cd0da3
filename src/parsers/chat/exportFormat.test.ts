import { PICKUP_CHAT } from '../../../test/fixtures/chatFixture';
import { detectExportFormat } from './exportFormat';

test.each([
  ['an empty file', ''],
  ['a diary without times', '2/4/26 - Pickup: late again\n2/5/26 - Pickup: on time'],
  [
    'a diary with times',
    '2/4/26, 5:00 PM - Late again\n2/5/26, 5:00 PM - Reason: none\n2/6/26, 5:00 PM - On time',
  ],
  ['a diary that quotes', '2/4/26, 5:00 PM - He said: no\n2/5/26, 5:00 PM - Note: call school'],
  ['a CSV file', 'date,time,payee\n2026-02-04,22:35,Rent - February: paid\n'],
  ['a CSV file with a dash', '04/02/2026,22:35,-,Sam: rent\n05/02/2026,09:00,-,Sam: fuel\n'],
  ['a schedule', '2/4/26 09:00 - 17:00: Alex\n2/5/26 09:00 - 5:00 PM: Sam'],
  ['a log with levels', '[04/02/2026 22:35:10] INFO: started\n[04/02/2026 22:35:11] ERROR: failed'],
  ['a log with program names', '[2026-02-04 22:35:10] kernel: started'],
  ['a log with dashes', '2026-02-04 22:35:10 - Front door: opened'],
  ['a letter that quotes a chat', `${'Dear Ms Lee,\n'.repeat(11)}${PICKUP_CHAT}`],
])('does not take %s for a chat', (_name, text) => {
  expect(detectExportFormat(text)).toBeNull();
});

test.each([
  ['one message', '2/4/26, 5:00 PM - Sam: Hello'],
  ['only the opening notice', '2/4/26, 5:00 PM - Messages and calls are end-to-end encrypted.'],
  [
    'more notices than messages',
    ['Sam created group "Kids"', 'Sam added Alex', 'Sam added Kim', 'Kim left', 'Sam: Hello']
      .map(body => `2/4/26, 5:00 PM - ${body}`)
      .join('\n'),
  ],
])('detects a chat with %s', (_name, text) => {
  expect(detectExportFormat(text)).not.toBeNull();
});

test('leaves an export whose year could be its first or last field as plain text', () => {
  expect(detectExportFormat('२६/२/१४, २२:३५ - Sam: Hello\n२६/२/१५, ०९:१० - Kim: Hi')).toBeNull();
});

import { getAttachmentCaption } from './attachments';

test.each([
  ['<attached: a.jpg>', ''],
  ['The ceiling \u200e<attached: a.jpg>', 'The ceiling'],
  ['a.jpg (file attached)\nSee <this: one>', 'See <this: one>'],
])('takes the caption from %j', (text, caption) => {
  expect(getAttachmentCaption(text, 'a.jpg')).toBe(caption);
});

import fc from 'fast-check';
import { MAX_PASSAGE_LENGTH, splitPassages } from './splitPassages';

const longText = fc
  .array(fc.tuple(fc.constantFrom('word ', '\n', 'x', '🙂'), fc.nat(700)))
  .map(runs => runs.map(([unit, count]) => unit.repeat(count)).join(''));

test('returns passages that concatenate to the text', () => {
  fc.assert(
    fc.property(longText, text => {
      expect(splitPassages(text).join('')).toBe(text);
    }),
  );
});

test('limits the length of a passage without any space', () => {
  expect(splitPassages('x'.repeat(MAX_PASSAGE_LENGTH + 1))).toHaveLength(2);
});

test('ends passages between words', () => {
  const words = splitPassages('handover '.repeat(500)).flatMap(passage =>
    passage.trim().split(' '),
  );

  expect(new Set(words)).toEqual(new Set(['handover']));
});

test('never splits a surrogate pair', () => {
  const [firstPassage] = splitPassages(`x${'🙂'.repeat(MAX_PASSAGE_LENGTH)}`);

  expect(firstPassage.endsWith('🙂')).toBe(true);
});

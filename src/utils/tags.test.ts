import { normalizeTags } from './tags';

test('keeps one of several spellings of a tag', () => {
  expect(normalizeTags(['École', ' école ', 'ÉCOLE'], [])).toEqual(['École']);
});

test('prefers the known spelling', () => {
  expect(normalizeTags(['HOUSE', 'car'], ['House', 'school'])).toEqual(['House', 'car']);
});

test('drops blank tags', () => {
  expect(normalizeTags(['', '  '], [])).toEqual([]);
});

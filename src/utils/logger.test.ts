import { logError } from './logger';

test("omits the error's message", () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  logError('importEvidence', new Error('cannot read "Letter to my lawyer.pdf"'));

  expect(warn.mock.calls).toEqual([['importEvidence failed with Error']]);
});

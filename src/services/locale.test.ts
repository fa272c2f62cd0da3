import { readLocaleSettings } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'de-DE' }],
  getCountry: () => 'CA',
  uses24HourClock: () => true,
}));

test('combines the preferred language with the region and clock settings', () => {
  expect(readLocaleSettings()).toEqual({
    languageTag: 'en-GB',
    countryCode: 'CA',
    uses24HourClock: true,
  });
});

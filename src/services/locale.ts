import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import { LocaleSettings } from '../types/services/system';

export function readLocaleSettings(): LocaleSettings {
  const [preferredLocale] = getLocales();
  return {
    languageTag: preferredLocale.languageTag,
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  };
}

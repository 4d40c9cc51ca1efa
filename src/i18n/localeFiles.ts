import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import type { Language } from './languages';
import en from './locales/en';

// UNBUILT: every language reads as English until the translations exist.
export async function loadLocale(
  _language: Language,
): Promise<{ texts: object; dates: Locale }> {
  return { texts: en, dates: enUS };
}

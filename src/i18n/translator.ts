import { createInstance, type TFunction } from 'i18next';
import { isProblem } from '../domain/problem';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    enableSelector: false;
    resources: { translation: typeof en };
  }
}

export function createTranslator() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    resources: { en: { translation: en } },
    // Nothing is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** What to tell the user about anything that was thrown. */
export function describeError(t: TFunction, error: unknown): string {
  const { code, values } = isProblem(error)
    ? error
    : { code: 'unexpected', values: {} };
  return t(`problems.${code}`, { ...values, defaultValue: code });
}

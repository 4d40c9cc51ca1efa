import type { Locale } from 'date-fns';
import type { Language } from './languages';

type Files = [texts: Promise<{ default: object }>, dates: Promise<Locale>];

// Only the language in use is evaluated.
const FILES: Record<Language, () => Files> = {
  en: () => [
    import('./locales/en.json'),
    import('date-fns/locale/en-US').then(dates => dates.enUS),
  ],
  es: () => [
    import('./locales/es.json'),
    import('date-fns/locale/es').then(dates => dates.es),
  ],
  fr: () => [
    import('./locales/fr.json'),
    import('date-fns/locale/fr').then(dates => dates.fr),
  ],
  it: () => [
    import('./locales/it.json'),
    import('date-fns/locale/it').then(dates => dates.it),
  ],
  de: () => [
    import('./locales/de.json'),
    import('date-fns/locale/de').then(dates => dates.de),
  ],
  'pt-BR': () => [
    import('./locales/pt-BR.json'),
    import('date-fns/locale/pt-BR').then(dates => dates.ptBR),
  ],
  'zh-Hans': () => [
    import('./locales/zh-Hans.json'),
    import('date-fns/locale/zh-CN').then(dates => dates.zhCN),
  ],
  'zh-Hant': () => [
    import('./locales/zh-Hant.json'),
    import('date-fns/locale/zh-TW').then(dates => dates.zhTW),
  ],
  ja: () => [
    import('./locales/ja.json'),
    import('date-fns/locale/ja').then(dates => dates.ja),
  ],
  ko: () => [
    import('./locales/ko.json'),
    import('date-fns/locale/ko').then(dates => dates.ko),
  ],
  nl: () => [
    import('./locales/nl.json'),
    import('date-fns/locale/nl').then(dates => dates.nl),
  ],
  ru: () => [
    import('./locales/ru.json'),
    import('date-fns/locale/ru').then(dates => dates.ru),
  ],
  tr: () => [
    import('./locales/tr.json'),
    import('date-fns/locale/tr').then(dates => dates.tr),
  ],
  ar: () => [
    import('./locales/ar.json'),
    import('date-fns/locale/ar').then(dates => dates.ar),
  ],
  he: () => [
    import('./locales/he.json'),
    import('date-fns/locale/he').then(dates => dates.he),
  ],
};

export async function loadLocale(language: Language) {
  const [texts, dates] = await Promise.all(FILES[language]());
  return { texts: texts.default, dates };
}

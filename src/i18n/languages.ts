/** Each language by its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  'pt-BR': 'Português (Brasil)',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ja: '日本語',
  ko: '한국어',
  nl: 'Nederlands',
  ru: 'Русский',
  tr: 'Türkçe',
  ar: 'العربية',
  he: 'עברית',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const isRightToLeft = (language: Language) =>
  language === 'ar' || language === 'he';

function languageOf(tag: string): Language | undefined {
  const [base, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (base === 'zh') {
    const traditional =
      !subtags.includes('hans') &&
      subtags.some(subtag => ['hant', 'tw', 'hk', 'mo'].includes(subtag));
    return traditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (base === 'pt') return 'pt-BR';
  // Android still reports Hebrew by its withdrawn code.
  if (base === 'iw') return 'he';
  return LANGUAGES.find(language => language === base);
}

/** The first of these BCP 47 tags that Tidykin speaks, else English. */
export const resolveLanguage = (tags: readonly string[]): Language =>
  tags.map(languageOf).find(Boolean) ?? 'en';

import knownCaptions from '../domain/contact/knownCaptions.json';
import { LANGUAGES, resolveLanguage } from './languages';
import { loadLocale } from './localeFiles';
import en from './locales/en.json';
import { createTranslator } from './translator';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();

const english = new Map(flatten(en));

describe.each(LANGUAGES)('%s', language => {
  const rules = new Intl.PluralRules(language);
  const texts = async () => flatten((await loadLocale(language)).texts);

  test('has every key in every plural form, and no others', async () => {
    const { pluralCategories } = rules.resolvedOptions();
    const expected = [...english.keys()].flatMap(key =>
      PLURAL.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect((await texts()).map(([key]) => key).sort()).toEqual(
      [...new Set(expected)].sort(),
    );
  });

  test('keeps every placeholder', async () => {
    const faulty = (await texts()).filter(([key, text]) => {
      // A form that stands for one number only, like the Arabic dual, may spell it out.
      const form = PLURAL.exec(key)?.[1];
      const isExact =
        Array.from({ length: 200 }, (_, n) => rules.select(n)).filter(
          one => one === form,
        ).length === 1;
      const needed = some =>
        placeholders(some).filter(
          name => !(isExact && name.startsWith('{{count')),
        );
      const source = english.get(
        isExact && english.has(key) ? key : key.replace(PLURAL, '_other'),
      );
      return (
        text.trim() === '' || String(needed(text)) !== String(needed(source))
      );
    });
    expect(faulty).toEqual([]);
  });

  test('has only captions that a later merge will know in a note', async () => {
    const { fields } = (await loadLocale(language)).texts;
    const keysOf = caption =>
      Object.keys(knownCaptions).filter(key =>
        knownCaptions[key].includes(caption),
      );
    for (const key of Object.keys(knownCaptions)) {
      expect([fields[key], keysOf(fields[key])]).toEqual([fields[key], [key]]);
    }
  });

  if (language !== 'en') {
    test('leaves no sentence in English', async () => {
      const isSentence = text =>
        /(\b[a-z]+ ){3}/i.test(text.replace(/{{.*?}}/g, ''));
      expect(
        (await texts()).filter(
          ([key, text]) => text === english.get(key) && isSentence(text),
        ),
      ).toEqual([]);
    });
  }
});

test('Russian counts take the right form', async () => {
  const i18n = createTranslator().addResourceBundle(
    'ru',
    'translation',
    (await loadLocale('ru')).texts,
  );
  expect(
    [1, 3, 11, 21].map(count =>
      i18n.t('common.contactCount', { count, lng: 'ru' }),
    ),
  ).toEqual(['1 контакт', '3 контакта', '11 контактов', '21 контакт']);
});

test.each([
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['iw_IL'], 'he'],
  [['system', 'sv-SE', 'de-AT'], 'de'],
  [['sv-SE'], 'en'],
])('%j resolves to %s', (tags, language) => {
  expect(resolveLanguage(tags)).toBe(language);
});

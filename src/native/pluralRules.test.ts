import { buildSync } from 'esbuild';
import { createContext, runInContext } from 'node:vm';

// An engine of its own, left with only those parts of Intl that Hermes has.
const hermes = createContext();
runInContext(
  `for (const name of Object.getOwnPropertyNames(Intl))
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name))
      delete Intl[name];`,
  hermes,
);
const { outputFiles } = buildSync({
  entryPoints: [`${__dirname}/pluralRules.ts`],
  bundle: true,
  write: false,
});
runInContext(outputFiles[0].text, hermes);
const Polyfilled = runInContext('Intl.PluralRules', hermes);

const COUNTS = [0, 1, 2, 3, 5, 11, 20, 21, 100, 102, 1001, 2023, 1_000_000];
const forms = rules => COUNTS.map(count => rules.select(count));

test.each(
  'en es fr it de pt-BR zh-Hans zh-Hant ja ko nl ru tr ar he'.split(' '),
)('%s has the same plural forms as in a full engine', tag => {
  expect(forms(new Polyfilled(tag, { type: 'cardinal' }))).toEqual(
    forms(new Intl.PluralRules(tag)),
  );
});

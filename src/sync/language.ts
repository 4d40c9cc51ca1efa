import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createFormats, type Formats } from '../i18n/formats';
import {
  isRightToLeft,
  resolveLanguage,
  type Language,
} from '../i18n/languages';
import { loadLocale } from '../i18n/localeFiles';
import { createTranslator } from '../i18n/translator';
import type { Core } from '../store/core';

interface ActiveLocale {
  language: Language;
  /** The layout in force, which lags the language until a phone restarts the app. */
  rtl: boolean;
  formats: Formats;
}

/** Keeps texts and direction in step with the setting and the phone's language. */
export function createLanguage({ settings, services }: Core) {
  const { clock, device, direction } = services;
  const i18n = createTranslator();
  const active = createStore<ActiveLocale | undefined>(() => undefined);
  const turns = new Mutex();

  const apply = () =>
    turns.runExclusive(async () => {
      const language = resolveLanguage([
        settings.getState().language,
        ...device.languageTags(),
      ]);
      if (language === active.getState()?.language) return;
      const { texts, dates } = await loadLocale(language);
      i18n.addResourceBundle(language, 'translation', texts);
      await i18n.changeLanguage(language);
      direction.request(isRightToLeft(language));
      active.setState({
        language,
        rtl: direction.isRtl(),
        formats: createFormats(
          language,
          dates,
          i18n.getFixedT(language),
          clock,
        ),
      });
    });

  return {
    i18n,
    active,
    start() {
      settings.subscribe(apply);
      device.onForeground(apply);
      return apply();
    },
  };
}

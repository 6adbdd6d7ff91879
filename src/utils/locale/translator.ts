import './pluralRules';
import type Big from 'big.js';
import { createInstance, type i18n, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import memoize from 'lodash/memoize';
import { en } from './en';
import { formatNumber } from './format';
import type { Language } from './language';
import { ro } from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function i18nextFor(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ro: { translation: ro } },
    initAsync: false,
    // Translations are plain text. The PDF escapes them where it builds its HTML.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('n', (value: Big.BigSource) => formatNumber(language, value));
  return instance;
}

/** Finding a text costs i18next more than rendering it does, so each form is found once. */
export function translatorFor(language: Language): TFunction {
  const { t, services } = i18nextFor(language);
  const plurals = new Intl.PluralRules(language);
  const templateOf = memoize(
    (key: ParseKeys, count?: number): string => t(key, { count, skipInterpolation: true }),
    (key, count) => (count === undefined ? key : `${key}_${plurals.select(count)}`),
  );
  return ((key: ParseKeys, values?: TOptions) => {
    const template = templateOf(key, values?.count);
    return values && template.includes('{{')
      ? services.interpolator.interpolate(template, values, language, {})
      : template;
  }) as TFunction;
}

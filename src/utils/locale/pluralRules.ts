import PluralRules from 'intl-pluralrules/plural-rules';

/** Left to itself, the polyfill writes 1002 as "1,002" and then fails to read it as a number. */
class UngroupedPluralRules extends PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungrouped = { ...options, useGrouping: false };
    super(locales, ungrouped);
  }
}

// Hermes has no Intl.PluralRules, and without it i18next silently uses English plurals.
if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules: UngroupedPluralRules });

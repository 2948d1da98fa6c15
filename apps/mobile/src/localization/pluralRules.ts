import LibraryRules from 'intl-pluralrules/plural-rules';

/** The library matches its rules against the formatted number, and misreads "1,003". */
class PluralRules extends LibraryRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungrouped = { ...options, useGrouping: false };
    super(locales, ungrouped);
  }
}

// Hermes has no plural rules, and without them i18next silently uses English ones.
Object.assign(Intl, { PluralRules });

// Browsers and Node have Intl.PluralRules. Phones load pluralRules.native.ts.
export {};

// Hermes has no Intl.PluralRules. The forced polyfill skips a feature test that is slow on Android.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

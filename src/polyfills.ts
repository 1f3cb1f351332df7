// What Hermes lacks. Each phone entry point imports this module first. The `polyfill-force`
// variants skip feature detection, which is slow on Android.

// `crypto.getRandomValues`, for nanoid.
import 'react-native-get-random-values';

// i18next selects plural forms with `Intl.PluralRules`.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';

// @date-fns/tz reads UTC offsets from `timeZoneName: 'longOffset'`, always in English. This
// replacement has no Japanese data and defaults to UTC, so format dates for users with date-fns.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

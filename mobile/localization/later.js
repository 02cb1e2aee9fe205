// The strings that only lazy screens show. They are loaded with the first of those screens.
import { i18n } from '.';
import en from './en/later';
import es from './es/later';

export const laterStrings = { en, es };

for (const [language, strings] of Object.entries(laterStrings)) {
  i18n.addResourceBundle(language, 'translation', strings);
}

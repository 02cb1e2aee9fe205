import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es as spanishDates } from 'date-fns/locale/es';
import { formatMoney, groupThousands } from '../money.js';
import { poundsToTons } from '../weight.js';
import en from './en/index.js';
import es from './es/index.js';

export const LANGUAGES = ['en', 'es'];

/** The words that server and app share: `refusal`, `status`, `paymentState`, `line` and `problem`. */
export const sharedStrings = { en, es };

const DATE_STYLES = {
  en: { locale: enUS, day: 'EEEE, MMMM d', shortDay: 'EEE, MMM d', date: 'MMM d, yyyy' },
  // "mar" is both Tuesday and March, so a month stays on its number's line.
  es: { locale: spanishDates, day: "EEEE d 'de' MMMM", shortDay: 'EEE, d\u00a0MMM', date: 'd MMM yyyy' },
};

export const dateLocale = (language) => DATE_STYLES[language].locale;

/** Writes a YYYY-MM-DD day in a style above, or by a date-fns pattern. It is the same day in every zone. */
export function formatDay(day, language, style = 'day') {
  const [year, month, date] = day.split('-').map(Number);
  const styles = DATE_STYLES[language];
  return format(new Date(year, month - 1, date, 12), styles[style] ?? style, { locale: styles.locale });
}

/** Lets strings say `{{cents, money}}`, `{{date, day}}`, `{{date, shortDay}}` or `{{pounds, tons}}`. */
export function addFormats(i18n) {
  const { formatter } = i18n.services;
  formatter.add('money', formatMoney);
  formatter.add('tons', (pounds) => String(poundsToTons(pounds)));
  formatter.add('thousands', groupThousands);
  // For a name that ends a sentence: "Hauling Co." must not get a second full stop.
  formatter.add('last', (name) => name?.replace(/\.$/, ''));
  for (const style of ['day', 'shortDay', 'date']) {
    formatter.add(style, (day, language) => formatDay(day, language, style));
  }
}

export const lineLabel = (t, { code, params }) => t(`line.${code}`, params);

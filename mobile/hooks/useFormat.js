import { LANGUAGES } from '#domain/localization/index.js';
import { useTranslation } from '../localization/useTranslation';
import { formatsFor } from '../utils/format';

const FORMATS = Object.fromEntries(LANGUAGES.map((language) => [language, formatsFor(language)]));

/** Formatters for money, phones, days and times in the current language. */
export const useFormat = () => FORMATS[useTranslation().language];

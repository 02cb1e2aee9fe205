import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { LRUCache } from 'lru-cache';
import { addFormats, LANGUAGES, sharedStrings } from '#domain/localization/index.js';

export const i18n = i18next.createInstance();
await i18n.init({ lng: 'en', fallbackLng: 'en', resources: {}, interpolation: { escapeValue: false } });
addFormats(i18n);

function loadTranslator(language) {
  const folder = path.join(import.meta.dirname, '../localization', language);
  const bundles = readdirSync(folder).map((file) =>
    JSON.parse(readFileSync(path.join(folder, file), 'utf8')),
  );
  for (const bundle of [sharedStrings[language], ...bundles]) {
    i18n.addResourceBundle(language, 'translation', bundle, true);
  }

  // A job's timeline repeats the same few sentences, and they depend on nothing but their key and values.
  const sentences = new LRUCache({ max: 5000 });
  const translate = i18n.getFixedT(language);
  const t = (key, params) => {
    const cacheKey = params ? key + JSON.stringify(params) : key;
    if (!sentences.has(cacheKey)) sentences.set(cacheKey, translate(key, params));
    return sentences.get(cacheKey);
  };
  return Object.assign(t, { language });
}

const translators = Object.fromEntries(LANGUAGES.map((language) => [language, loadTranslator(language)]));

/** `t` for a language or an Accept-Language header. Values are not escaped: whoever writes HTML does that. */
export const translatorFor = (language = 'en') =>
  translators[language.slice(0, 2).toLowerCase()] ?? translators.en;

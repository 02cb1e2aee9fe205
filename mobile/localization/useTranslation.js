// One subscription for the whole app: react-i18next makes one, and a copy of i18next, for every component.
import { createContext, useContext, useEffect, useState } from 'react';
import { i18n } from '.';

function translationNow() {
  const translate = i18n.getFixedT(i18n.language);
  const plain = new Map();
  function t(key, values) {
    if (values) return translate(key, values);
    const text = plain.get(key) ?? translate(key);
    // A missing string may yet arrive with a lazy screen.
    if (text !== key) plain.set(key, text);
    return text;
  }
  return { t, language: i18n.language };
}

const Translation = createContext(translationNow());

/** `{t, language}` */
export const useTranslation = () => useContext(Translation);

export function Translated({ children }) {
  const [translation, setTranslation] = useState(translationNow);
  useEffect(() => {
    const follow = () => setTranslation(translationNow());
    i18n.on('languageChanged', follow);
    return () => i18n.off('languageChanged', follow);
  }, []);
  return <Translation value={translation}>{children}</Translation>;
}

import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage.js';
import { i18n } from './index.js';

/** Keeps i18next in the user's language, and draws nothing before it is. */
export function LanguageProvider({ children }) {
  const { language } = useLanguage();
  const [isSet, setIsSet] = useState(false);
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
    setIsSet(true);
  }, [language]);
  return <I18nextProvider i18n={i18n}>{isSet && children}</I18nextProvider>;
}

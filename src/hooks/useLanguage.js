import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGES } from '../i18n/language.js';
import { useDevice } from './useDevice.js';

export function useLanguage() {
  const device = useDevice();
  const { i18n } = useTranslation();
  return {
    language: i18n.language,
    setLanguage: language => chooseLanguage(device, language),
    options: LANGUAGES,
  };
}

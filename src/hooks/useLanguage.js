import { useDevice } from './useDevice.js';
import { useSetting } from './useSetting.js';

// Each under its own name, so that it can be found from the other.
const LANGUAGES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

/** The language that was chosen on this phone, or else the phone's own. */
export function useLanguage() {
  const { locale } = useDevice();
  const phoneLanguage = locale.language().startsWith('ko') ? 'ko' : 'en';
  const [language, setLanguage] = useSetting('language', phoneLanguage);
  return { language, setLanguage, options: LANGUAGES };
}

import { i18n } from './index.js';

// The keychain is the one store that exists before anyone has signed in.
const LANGUAGE_KEY = 'language';

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGES = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

/** Takes the language that the user chose, or else the phone's. */
export async function restoreLanguage({ keychain, locale }) {
  await i18n.changeLanguage(locale.language().startsWith('ko') ? 'ko' : 'en');
  const chosen = await keychain.get(LANGUAGE_KEY);
  if (chosen) {
    await i18n.changeLanguage(chosen);
  }
}

export async function chooseLanguage({ keychain }, language) {
  await i18n.changeLanguage(language);
  await keychain.set(LANGUAGE_KEY, language);
}

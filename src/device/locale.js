import { getLocales } from 'react-native-localize';

export const locale = { language: () => getLocales()[0].languageCode };

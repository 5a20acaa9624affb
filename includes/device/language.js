import { getLocales } from 'expo-localization';

export const readLanguage = () => getLocales()[0].languageCode;

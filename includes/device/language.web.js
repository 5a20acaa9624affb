// In a browser expo-localization first builds number formats that the app has no use for, which delays the first times.
export const readLanguage = () => navigator.language.split('-')[0];

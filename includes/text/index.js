import { I18n } from 'i18n-js';

import alerts from './en/alerts';
import arrivals from './en/arrivals';
import screens from './en/screens';
import widget from './en/widget';

const i18n = new I18n({ en: { ...screens, ...arrivals, alerts, widget } }, { enableFallback: true });
// A large stop asks for the same few words hundreds of times.
const plainTexts = new Map();

/** Chooses the language by its code. One that has no translation falls back to English. */
export function setLanguage(languageCode) {
    i18n.locale = languageCode;
    plainTexts.clear();
}

export function t(key, values) {
    if (values) return i18n.t(key, values);
    if (!plainTexts.has(key)) plainTexts.set(key, i18n.t(key));

    return plainTexts.get(key);
}

import { I18n } from 'i18n-js';

import alerts from './en/alerts';
import arrivals from './en/arrivals';
import screens from './en/screens';
import widget from './en/widget';

const i18n = new I18n({ en: { ...screens, ...arrivals, alerts, widget } }, { enableFallback: true });

/** Chooses the language by its code. One that has no translation falls back to English. */
export function setLanguage(languageCode) {
    i18n.locale = languageCode;
}

export const t = (key, values) => i18n.t(key, values);

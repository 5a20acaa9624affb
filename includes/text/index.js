import { I18n } from 'i18n-js';

import alerts from './en/alerts';
import arrivals from './en/arrivals';
import screens from './en/screens';
import widget from './en/widget';

const i18n = new I18n({ en: { ...screens, ...arrivals, alerts, widget } }, { enableFallback: true });
// A large stop asks for the same few phrases hundreds of times.
const known = new Map();
const MOST_KNOWN = 2000;

/** Chooses the language by its code. One that has no translation falls back to English. */
export function setLanguage(languageCode) {
    i18n.locale = languageCode;
    known.clear();
}

export function t(key, values) {
    const id = values ? key + JSON.stringify(values) : key;
    if (!known.has(id)) {
        if (known.size >= MOST_KNOWN) known.clear();
        known.set(id, i18n.t(key, values));
    }

    return known.get(id);
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { isForeground, onForegroundChange } from './foreground';
import { SECOND } from '../rules/time';

let offset = 0;
let lastTick = Date.now();
const listeners = new Set();

/** The true time: the phone's clock, corrected by DataMall's. */
export const now = () => Date.now() + offset;
export const toPhoneTime = instant => instant - offset;
export const clockOffset = () => offset;

function tick() {
    lastTick = now();
    listeners.forEach(listener => listener());
}

/** Also ticks, so that a reply is never measured against a moment before it came. */
export function setClockOffset(next) {
    offset = next;
    tick();
}

/** One clock ticks for every reader, so that no two disagree about a minute. */
export function startClock() {
    setInterval(() => isForeground() && tick(), SECOND);
    onForegroundChange(tick);
}

function subscribe(listener) {
    listeners.add(listener);

    return () => listeners.delete(listener);
}

function sharedReader() {
    let last = {};

    return read => {
        if (last.read !== read || last.at !== lastTick) {
            last = { read, at: lastTick, value: replaceEqualDeep(last.value, read(lastTick)) };
        }

        return last.value;
    };
}

/**
 * `read(now)`, kept up to date. The component is drawn again only when the result differs, and the parts of it that
 * did not change keep their identity, so memoised rows are left alone.
 */
export function useAtNow(read) {
    const [current] = useState(sharedReader);

    return useSyncExternalStore(subscribe, () => current(read));
}

const LONGEST_TEXT = 120;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/** Trimmed text, or '' for anything that is neither text nor a number. */
export function readText(value) {
    return typeof value === 'string' || Number.isFinite(value) ? String(value).trim().slice(0, LONGEST_TEXT) : '';
}

/** A finite number, which DataMall writes now as a number and now as a string, or null. */
export function readNumber(value) {
    const text = readText(value);
    const number = text === '' ? NaN : Number(text);

    return Number.isFinite(number) ? number : null;
}

/** Milliseconds since the epoch, or null. A time without a zone is Singapore's, never the phone's. */
export function readInstant(value) {
    const match = INSTANT.exec(readText(value));
    const instant = match ? Date.parse(match[2] ? match[0] : `${match[0]}+08:00`) : NaN;

    return Number.isNaN(instant) ? null : instant;
}

/** `{lat, lon}`, both null where DataMall has no position: it writes those as zero or leaves them empty. */
export function readPosition({ Latitude, Longitude }) {
    const lat = readNumber(Latitude);
    const lon = readNumber(Longitude);

    return lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : { lat: null, lon: null };
}

export const readChoice = (value, choices) => choices.find(choice => choice === readText(value).toUpperCase()) ?? null;

/** Reads each entry of a list and leaves out those that `read` refuses, so one bad entry spoils no other. */
export function readEach(list, read) {
    return Array.isArray(list) ? list.filter(entry => entry && typeof entry === 'object').map(read).filter(Boolean) : [];
}

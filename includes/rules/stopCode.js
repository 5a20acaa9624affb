/** A stop code as typed or linked, with its leading zero restored, or null if the text is not one. */
export function readStopCode(text) {
    const digits = String(text ?? '').trim();

    return /^\d{4,5}$/.test(digits) ? digits.padStart(5, '0') : null;
}

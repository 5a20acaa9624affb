const PARTS = /^(\D*)(\d*)(.*)$/s;

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Natural order: 2, 10, 10e, 851, then lettered services such as CT8 and S41. */
export function compareServiceNos(a, b) {
    const [, prefixA, numberA, suffixA] = PARTS.exec(a.toUpperCase());
    const [, prefixB, numberB, suffixB] = PARTS.exec(b.toUpperCase());

    return compareText(prefixA, prefixB) || Number(numberA) - Number(numberB) || compareText(suffixA, suffixB)
        || compareText(a, b);
}

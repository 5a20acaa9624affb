import SearchableMap from 'minisearch/SearchableMap';

import { otherSpellings, wordsBehind } from './abbreviations';

// What a typed word is worth, by how it matches.
const WHOLE = 10;
const PREFIX = 7;
const LOOSE = 4;

const SHORTEST_WITH_TYPO = 3;
const SHORTEST_WITH_TWO_TYPOS = 7;
const SHORTEST_PIECE = 2;

const isNumber = word => word[0] <= '9';
const swapped = (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2);

/**
 * Every word of the indexed places, each with a list of where it is used. MiniSearch's tree does the prefix and typo
 * look-ups; its document index is left out, as that builds a result for each of the thousands of stops that one letter fits.
 */
export function createVocabulary() {
    const usesByWord = new Map();
    // From each spelling to `[{uses, most}]`. Numbers stand apart, since a typo in one makes another number.
    const words = new SearchableMap();
    const numbers = new SearchableMap();

    const treeOf = word => (isNumber(word) ? numbers : words);
    const begins = text => !treeOf(text).atPrefix(text).keys().next().done;
    const worth = (entries, score) => entries.map(({ uses, most }) => ({ uses, score: Math.min(most, score) }));

    function addUse(word, use) {
        if (!usesByWord.has(word)) {
            const uses = [];
            const link = (spelling, most) => treeOf(spelling).fetch(spelling, () => []).push({ uses, most });

            usesByWord.set(word, uses);
            for (const spelling of [word, ...otherSpellings(word)]) link(spelling, WHOLE);
            for (const part of wordsBehind(word).flatMap(whole => [whole, ...otherSpellings(whole)])) link(part, LOOSE);
        }
        usesByWord.get(word).push(use);
    }

    /** `[{uses, score}]` for all that `typed` is or begins. "12" says little about 123, so a number's prefix is worth less. */
    function matches(typed) {
        const partScore = isNumber(typed) ? LOOSE : PREFIX;

        return [...treeOf(typed).atPrefix(typed)]
            .flatMap(([word, entries]) => worth(entries, word === typed ? WHOLE : partScore));
    }

    /** The same, with the words that `typed` could be a slip for. */
    function matchesWithTypos(typed) {
        const found = matches(typed);
        if (isNumber(typed) || typed.length < SHORTEST_WITH_TYPO) return found;

        for (const [entries, edits] of words.fuzzyGet(typed, typed.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2).values()) {
            found.push(...worth(entries, PREFIX - edits));
        }
        // Two letters in the wrong order are one slip, though they are two edits.
        for (let at = 0; at < typed.length - 1; at++) found.push(...worth(words.get(swapped(typed, at)) ?? [], PREFIX - 1));

        // A word that is not finished is too far from any whole one, so its last letters are let go: "tampn".
        const cut = [1, 2].find(letters => typed.length - letters >= SHORTEST_WITH_TYPO && begins(typed.slice(0, -letters)));

        return cut ? [...found, ...matches(typed.slice(0, -cut)).map(({ uses }) => ({ uses, score: PREFIX - cut }))] : found;
    }

    /** The fewest known words that run together as `typed` ("toapayoh"), the last perhaps unfinished, or null. */
    function piecesOf(typed) {
        const from = [];
        for (let start = typed.length - SHORTEST_PIECE; start >= 0; start--) {
            from[start] = begins(typed.slice(start)) ? [typed.slice(start)] : null;
            for (let end = typed.length - SHORTEST_PIECE; end >= start + SHORTEST_PIECE; end--) {
                const shorter = from[end] && from[end].length + 1 < (from[start]?.length ?? Infinity);
                if (shorter && words.has(typed.slice(start, end))) from[start] = [typed.slice(start, end), ...from[end]];
            }
        }

        return from[0] ?? null;
    }

    return { addUse, begins, matches, matchesWithTypos, piecesOf };
}

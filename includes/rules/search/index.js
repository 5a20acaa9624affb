import { spellOutSaint, spellOutTown } from './abbreviations';
import { createVocabulary } from './vocabulary';
import { withoutLeadingZeros, wordsOf } from './words';

/** In characters. Anything after it is ignored. */
export const LONGEST_QUERY = 80;
const MOST_RESULTS = 30;

// Words that riders add ("the bus stop at Bugis"). They count where they match, and rule nothing out.
const FILLERS = ['and', 'at', 'bus', 'near', 'of', 'stop', 'the'];

// One use of a word is one small integer: the place's number, and a slot. The words of its name take the first slots,
// then those of its road, and its codes share the last. A set of slots is the bits of another integer.
const SLOTS = 31;
const FIRST_ROAD_SLOT = 20;
const LABEL_SLOT = 30;

const hasAll = (slots, first, count) => count > 0 && (~slots & ((1 << count) - 1) << first) === 0;

// A word of the road counts for less than one of the name, unless the whole road is typed.
const ROAD_WEIGHT = 0.5;
// "Ang Mo Kio Int" comes before "Aft Ang Mo Kio Int", and a station before the stops that are named after it.
const WHOLE_NAME_BONUS = 4;
const STATION_BONUS = 0.25;

const nameWords = (name, most) => wordsOf(spellOutSaint(name)).slice(0, most);
const labelsOf = ({ code, codes }) => new Set(codes ? [...codes, 'stn'] : [code, withoutLeadingZeros(code)]);

/** Makes one word of each two neighbours for which `join` gives one. */
function joinPairs(words, join) {
    const joined = [];
    for (let at = 0; at < words.length; at++) {
        const word = at + 1 < words.length && join(words[at], words[at + 1]);
        joined.push(word || words[at]);
        if (word) at++;
    }

    return joined;
}

/**
 * An index of stops `{code, description, roadName, lat, lon}` and stations `{name, codes, lat, lon}`. `add` takes them in
 * as many slices as suit the caller. `find` gives the best of the same objects, and of equal matches the nearer first.
 */
export function createSearch() {
    const vocabulary = createVocabulary();
    const entries = [];
    const roadWords = new Map();

    function addPlace(place) {
        const { roadName = '' } = place;
        if (!roadWords.has(roadName)) roadWords.set(roadName, nameWords(roadName, LABEL_SLOT - FIRST_ROAD_SLOT));

        const road = roadWords.get(roadName);
        const name = nameWords(place.codes ? place.name : place.description, FIRST_ROAD_SLOT);
        const base = entries.length * SLOTS;

        entries.push({ place, nameLength: name.length, roadLength: road.length, bonus: place.codes ? STATION_BONUS : 0 });
        name.forEach((word, slot) => vocabulary.addUse(word, base + slot));
        road.forEach((word, slot) => vocabulary.addUse(word, base + FIRST_ROAD_SLOT + slot));
        for (const label of labelsOf(place)) vocabulary.addUse(label.toLowerCase(), base + LABEL_SLOT);
    }

    /** `[{id, score}]` of the places that match every word. */
    function matchAll(words, matchesOf) {
        const needed = words.some(word => !FILLERS.includes(word)) ? words.filter(word => !FILLERS.includes(word)) : words;
        // For each place: this word's best score, the sums over all words, and the slots that they matched.
        const [inName, inRoad, total, totalWithRoad, slots] = Array.from({ length: 5 }, () => new Float64Array(entries.length));
        let ids = entries.map((_, id) => id);

        for (const word of new Set(words)) {
            inName.fill(0);
            inRoad.fill(0);
            for (const { uses, score } of matchesOf(word)) {
                for (const use of uses) {
                    const slot = use % SLOTS;
                    const id = (use - slot) / SLOTS;
                    const best = slot >= FIRST_ROAD_SLOT && slot < LABEL_SLOT ? inRoad : inName;
                    best[id] = Math.max(best[id], score);
                    slots[id] |= 1 << slot;
                }
            }
            if (needed.includes(word)) ids = ids.filter(id => inName[id] + inRoad[id] > 0);
            if (ids.length === 0) break;
            for (const id of ids) {
                total[id] += Math.max(inName[id], inRoad[id] * ROAD_WEIGHT);
                totalWithRoad[id] += Math.max(inName[id], inRoad[id]);
            }
        }

        return ids.map(id => {
            const { nameLength, roadLength, bonus } = entries[id];
            const sum = hasAll(slots[id], FIRST_ROAD_SLOT, roadLength) ? totalWithRoad[id] : total[id];

            return { id, score: sum + bonus + (hasAll(slots[id], 0, nameLength) ? WHOLE_NAME_BONUS : 0) };
        });
    }

    /** Reads the text as it was typed, and then, until something matches, with its spaces and its spelling in doubt. */
    function match(text) {
        const { begins, matches, matchesWithTypos, piecesOf } = vocabulary;
        const known = word => begins(word) && word;
        const typed = wordsOf(text).flatMap(spellOutTown);
        const stationCode = (line, number) => /^[a-z]{2} \d+$/.test(`${line} ${number}`)
            && known(line + withoutLeadingZeros(number));
        const readings = [
            () => matchAll(joinPairs(typed, stationCode), matches),
            () => matchAll(typed, matches),
            () => matchAll(joinPairs(typed, (first, second) => known(first + second)), matches),
            () => matchAll(typed.flatMap(word => piecesOf(word) ?? word), matches),
            () => matchAll(typed, matchesWithTypos)
        ];

        for (const read of typed.length > 0 ? readings : []) {
            const found = read();
            if (found.length > 0) return found;
        }

        return [];
    }

    function find(text, position) {
        // Squared degrees are enough to order by. With no position, the shorter name is the closer match.
        const remoteness = ({ place: { lat, lon }, nameLength }) => (
            position ? (lat - position.lat) ** 2 + (lon - position.lon) ** 2 : nameLength
        );
        const top = [];

        // Only the best few are kept in order, which spares sorting thousands.
        for (const { id, score } of match(text.slice(0, LONGEST_QUERY))) {
            const far = remoteness(entries[id]);
            let rank = top.length;
            while (rank > 0 && (score - top[rank - 1].score || top[rank - 1].far - far) > 0) rank--;
            if (rank < MOST_RESULTS) top.splice(rank, 0, { id, score, far });
            if (top.length > MOST_RESULTS) top.pop();
        }

        return top.map(({ id }) => entries[id].place);
    }

    return { add: places => places.forEach(addPlace), find };
}

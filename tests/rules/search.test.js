import fc from 'fast-check';

import { createSearch, LONGEST_QUERY } from '../../includes/rules/search';
import { STATIONS } from '../../includes/rules/stations';
import { MAIN_TABLES, readTables } from '../../tools/recordedData';
import { seededRandom } from '../../tools/seededRandom';
import { recordedTest } from '../support/recorded';

const nameOf = place => place.name ?? place.description;

function indexOf(...slices) {
    const search = createSearch();
    slices.forEach(search.add);

    return search;
}

describe('on a few places', () => {
    const stops = [
        ['01012', 'Hotel Grand Pacific', 'Victoria St'],
        ['10121', 'Blk 123', 'Jln Bt Merah'],
        ['10131', 'Blk 123A', 'Woodlands Ave 1'],
        ['46009', 'W\'lands Temp Int', 'Woodlands Sq'],
        ['46011', 'W\'lands Spectrum 1', 'Woodlands Ave 9'],
        ['43001', 'St. Joseph\'s Ch', 'Upp Bt Timah Rd'],
        ['66001', 'Maxwell FC', 'Upp S\'goon Rd'],
        ['54009', 'Ang Mo Kio Int', 'C\'wealth Ave'],
        ['20001', 'Blk 7', 'Bukit Ho Swee Link'],
        ['20002', 'Blk 7', 'Lor 7 Toa Payoh']
    ].map(([code, description, roadName], index) => ({ code, description, roadName, lat: 1.3 + index / 100, lon: 103.8 }));
    const search = indexOf(stops.slice(0, 4), STATIONS, stops.slice(4));

    test.each([
        ['01012', '01012'], ['1012', '01012'], ['010', '01012'], ['bus stop 46009', '46009'], ['４６００９', '46009'],
        ['victoria street', '01012'], ['jalan bukit merah', '10121'], ['bt ho swee lk', '20001'], ['wlands ave 1', '10131'],
        ['blk123', '10121'], ['Block 123a', '10131'], ['woodlands temporary intercha', '46009'], ['upper serangoon', '66001'],
        ['ＳＴ． ＪＯＳＥＰＨ’Ｓ', '43001'], ['church saint joseph', '43001'], ['saint', '43001'], ['maxwell food centre', '66001'],
        ['amk int', '54009'], ['angmokio int', '54009'], ['commonwealth avenue', '54009'], ['hôtel', '01012'],
        ['hotle pacfic', '01012'], ['grand pacfi', '01012']
    ])('"%s" finds stop %s first', (text, code) => {
        expect(search.find(text, null)[0].code).toBe(code);
    });

    test.each([
        ['NS1', 'Jurong East'], ['ns 1', 'Jurong East'], ['EW-24', 'Jurong East'], ['ns01', 'Jurong East'],
        ['bugis mrt', 'Bugis'], ['station orchard', 'Orchard'], ['harbour front', 'HarbourFront'], ['toapayoh', 'Toa Payoh'],
        ['bt batok stn', 'Bukit Batok'], ['dhoby gaut', 'Dhoby Ghaut'], ['one north', 'one-north']
    ])('"%s" finds station %s first', (text, name) => {
        expect(search.find(text, null)[0].name).toBe(name);
    });

    test('the nearer of equal matches comes first, and a better match comes before a nearer one', () => {
        const [south, north] = stops.slice(-2);

        expect(search.find('blk 7', south)).toEqual([south, north]);
        expect(search.find('blk 7', north)).toEqual([north, south]);
        expect(search.find('blk 123', stops[2])[0]).toBe(stops[1]);
    });

    test('a wrong code is not mended into another stop', () => {
        expect(search.find('46008', null)).toEqual([]);
    });

    test('M2: signs and emoji are text, and find nothing', () => {
        for (const text of ['', ' ', '%', '\'', '(', '😀', '.*', '\\', '[{']) expect(search.find(text, null)).toEqual([]);
        expect(search.find('(bugis%😀', null)[0].name).toBe('Bugis');
    });

    test('M2: only the start of 10,000 characters is read', () => {
        expect(search.find('x'.repeat(10000), null)).toEqual([]);
        expect(search.find('bugis'.padEnd(LONGEST_QUERY) + 'x'.repeat(10000), null).map(nameOf)).toEqual(['Bugis']);
    });

    test('M2: any text gives at most 30 different places', () => {
        const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-t0-3 ]{0,6}$/));

        fc.assert(fc.property(anyText, text => {
            const found = search.find(text, stops[0]);

            return found.length <= 30 && new Set(found).size === found.length;
        }), { seed: 5, numRuns: 500 });
        expect(search.find('mrt', null)).toHaveLength(30);
    });
});

describe('on the real table', () => {
    let real;
    function realSearch() {
        const stops = real?.stops ?? readTables(MAIN_TABLES).stops;

        return (real ??= { stops, search: indexOf(STATIONS, stops) });
    }

    for (const [text, name] of [
        ['ang mo kio interchange', 'Ang Mo Kio Int'],
        ['opposite bugis', 'Opp Bugis Stn Exit C'],
        ['bugis opp', 'Opp Bugis Stn Exit C'],
        ['Orchard Station', 'Orchard'],
        [' 83139 ', 'Aft Joo Chiat Pl'],
        ['st josephs', 'St. Joseph\'s Ch'],
        ['tampnes int', 'Tampines Int']
    ]) {
        recordedTest(`M1: "${text}" has ${name} among the first three`, () => {
            expect(realSearch().search.find(text, null).slice(0, 3).map(nameOf)).toContain(name);
        });
    }

    recordedTest('a code finds its stop or station first', () => {
        const { stops, search } = realSearch();
        const missed = [...stops.filter((_, index) => index % 5 === 0), ...STATIONS]
            .filter(place => (place.codes ?? [place.code]).some(code => search.find(code, null)[0] !== place));

        expect(missed).toEqual([]);
    });

    const WHOLE_WORDS = new Map(Object.entries({
        'Opp': 'opposite', 'Aft': 'after', 'Bef': 'before', 'Blk': 'block', 'Stn': 'station', 'Int': 'interchange',
        'Rd': 'road', 'Bt': 'bukit', 'Pk': 'park', 'Sch': 'school', 'Pr': 'primary', 'Ctr': 'centre', 'Jln': 'jalan',
        'Ave': 'avenue', 'St': 'street', 'St.': 'saint', 'Ter': 'terminal', 'Pl': 'place', 'W\'lands': 'woodlands'
    }));
    const SLIPS = [
        (word, at) => word.slice(0, at) + word.slice(at + 1),
        (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
        (word, at) => word.slice(0, at) + word[at] + word.slice(at),
        (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2)
    ];

    recordedTest('a stop is found by its name in whole words, shuffled, and with a typo', () => {
        const { stops, search } = realSearch();
        const random = seededRandom(5);
        const pick = list => list[Math.floor(random() * list.length)];
        const missed = [];

        for (let round = 0; round < 600; round++) {
            const stop = pick(stops);
            const words = stop.description.split(/[ /]/).map(word => ({ text: WHOLE_WORDS.get(word) ?? word, order: random() }))
                .sort((a, b) => a.order - b.order).map(({ text }) => text);
            const target = pick(words.filter(word => /^[a-z]{5,}$/i.test(word)));
            const slip = word => pick(SLIPS)(word, Math.floor(random() * (word.length - 1)));

            for (const text of [words, words.map(word => (word === target ? slip(word) : word))].map(each => each.join(' '))) {
                if (!search.find(text, stop).slice(0, 3).includes(stop)) missed.push(`${text} (${stop.description})`);
            }
        }

        expect(missed).toEqual([]);
    });
});

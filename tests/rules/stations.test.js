import fs from 'node:fs';

import fc from 'fast-check';

import { metresBetween } from '../../includes/rules/distance';
import { findStation, stationBeside, STATIONS, stationsWithin } from '../../includes/rules/stations';
import { MAIN_TABLES, readTables, recordedPath } from '../../tools/recordedData';
import { recordedTest } from '../support/recorded';

const platforms = STATIONS.flatMap(station => station.platforms.map(platform => ({ ...platform, name: station.name })));

function luminance(colour) {
    const [red, green, blue] = colour.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255)
        .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test('an interchange is one station with a platform for each line', () => {
    expect(findStation('EW24')).toMatchObject({
        name: 'Jurong East',
        codes: ['NS1', 'EW24'],
        platforms: [{ code: 'NS1', trainLine: 'NSL', colour: '#D62821' }, { code: 'EW24', trainLine: 'EWL', colour: '#189E4A' }]
    });
    expect(new Set(STATIONS.map(station => station.name)).size).toBe(STATIONS.length);
});

test('a code is found however it is typed, and nothing else is', () => {
    for (const code of ['NS1', 'ns1', ' Ns 1 ', 'NS-01', 'NS\u00a01']) expect(findStation(code).name).toBe('Jurong East');
    expect(findStation('NS10').name).toBe('Admiralty');
    for (const code of ['', 'NS', 'CC18', '__proto__', undefined, null]) expect(findStation(code)).toBeUndefined();
});

test('every chip has a contrast of 4.5', () => {
    for (const { colour, textColour } of platforms) {
        const [dark, light] = [colour, textColour].map(luminance).sort((a, b) => a - b);
        expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
    }
});

test('the stations within a distance are those of a search of them all, nearest first', () => {
    const position = fc.record({ lat: fc.integer({ min: 1250, max: 1460 }), lon: fc.integer({ min: 103630, max: 104000 }) })
        .map(({ lat, lon }) => ({ lat: lat / 1000, lon: lon / 1000 }));

    fc.assert(fc.property(position, fc.integer({ min: 0, max: 5000 }), (from, metres) => {
        const expected = STATIONS.map(station => metresBetween(from, station)).filter(m => m <= metres).sort((a, b) => a - b);
        expect(stationsWithin(from, metres).map(({ distanceM }) => distanceM)).toEqual(expected);
    }), { seed: 5, numRuns: 300 });
});

test('a stop serves the station that it is named after, even where another is nearer', () => {
    const nearerEsplanade = { lat: 1.2933, lon: 103.8544 };

    expect(stationBeside({ ...nearerEsplanade, description: 'Aft City Hall Stn' }).name).toBe('City Hall');
    expect(stationBeside({ lat: 1.2931, lon: 103.8520, description: 'Cathedral' }).name).toBe('City Hall');
    expect(stationBeside({ lat: 1.2905, lon: 103.8490, description: 'Old Hill St Police Stn' })).toBeUndefined();
});

recordedTest('every station of the source list is there, with its line and position', () => {
    const rows = fs.readFileSync(recordedPath('rail', 'stations.csv'), 'utf8').trim().split(/\r?\n/).slice(1)
        .map(line => JSON.parse(`[${line}]`).slice(0, 5));

    expect(platforms.map(({ code, name, lat, lon, trainLine }) => [code, name, lat, lon, trainLine]).sort()).toEqual(rows.sort());
});

recordedTest('every real stop named after a train station is beside one, and no other kind of station is', () => {
    const named = readTables(MAIN_TABLES).stops.filter(stop => /\bStn\b/.test(stop.description));
    // Beach Station is on Sentosa's monorail.
    const isOtherKind = stop => /Fire|Police|Sub.Stn|Svc Stn|Caltex|Beach Stn/.test(stop.description);

    expect(named.length).toBeGreaterThan(400);
    expect(named.filter(stop => !stationBeside(stop))).toEqual(named.filter(isOtherKind));
    for (const stop of named) {
        const namesake = STATIONS.find(({ name }) => stop.description.replace(/^(Opp|Aft|Bef) /, '').startsWith(`${name} Stn`));
        if (namesake) expect([stop.description, stationBeside(stop).name]).toEqual([stop.description, namesake.name]);
    }
});

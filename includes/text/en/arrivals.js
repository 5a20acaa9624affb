export default {
    arriving: 'Arr',
    noTime: '–',
    updated: 'Updated %{time}',
    sampleData: 'Sample data',
    noBuses: 'No buses at this stop right now',
    load: { SEA: 'Seats', SDA: 'Standing', LSD: 'Nearly full' },
    stopsAway: { zero: 'At this stop', one: '1 stop away', other: '%{count} stops away' }
};

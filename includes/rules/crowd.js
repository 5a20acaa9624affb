import { DAY, HOUR, MINUTE, startOfDay } from './time';

// LTA's newest reading is normally up to 17 minutes past its end, and is then kept until the next poll, 10 minutes on.
const CURRENT_FOR = 30 * MINUTE;
const FIRST_TRAIN = 5.5 * HOUR;
const QUIETEST_FIRST = ['low', 'moderate', 'high'];

const readingsOf = (readings, stationCode, kind) => readings
    .filter(reading => reading.stationCode === stationCode && reading.kind === kind)
    .sort((a, b) => a.start - b.start);

/** 'low', 'moderate' or 'high', or null if the newest reading is old, missing or 'na'. */
export function currentLevel(readings, stationCode, now) {
    const newest = readingsOf(readings, stationCode, 'live').filter(reading => reading.start <= now).pop();

    return newest && now - newest.end <= CURRENT_FOR && newest.level !== 'na' ? newest.level : null;
}

/**
 * The forecast for the rest of the Singapore day while trains run, from the slot that is under way.
 * `quietest` is the earliest of the lowest slots, and `allQuiet` says that every slot is low.
 */
export function forecastAhead(readings, stationCode, now) {
    const midnight = startOfDay(now);
    const slots = readingsOf(readings, stationCode, 'forecast')
        .filter(({ start, end }) => end > now && start >= midnight + FIRST_TRAIN && start < midnight + DAY)
        .filter((slot, index, all) => slot.start !== all[index + 1]?.start);
    const quietest = QUIETEST_FIRST.map(level => slots.find(slot => slot.level === level)).find(Boolean) ?? null;

    return { slots, quietest, allQuiet: slots.length > 0 && slots.every(slot => slot.level === 'low') };
}

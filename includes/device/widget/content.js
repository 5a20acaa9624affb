import { calendarDate, clockTime } from '../../rules/time';
import { t } from '../../text';

const HOME = 'livebus://';
const SLOTS = [0, 1, 2];
const LOADS = {
    SEA: { mark: '●', tone: 'green' },
    SDA: { mark: '▲', tone: 'amber' },
    LSD: { mark: '■', tone: 'red' }
};

function describeBus(bus, stale, timeOf) {
    if (!bus) return { time: t('noTime'), mark: '', tone: 'offline', scheduled: false, spoken: '' };

    const time = timeOf(bus);
    const { mark, tone } = LOADS[bus.load] ?? { mark: '', tone: 'offline' };
    const spoken = [time, !bus.monitored && t('widget.scheduled'), bus.load && t(`load.${bus.load}`)];

    return { time, mark, tone: stale ? 'offline' : tone, scheduled: !bus.monitored, spoken: spoken.filter(Boolean).join(', ') };
}

function describeSource({ updatedAt, sample }, stale) {
    // A greyed widget can stay for days.
    const time = stale ? `${calendarDate(updatedAt)} ${clockTime(updatedAt)}` : clockTime(updatedAt);

    return [sample && t('sampleData'), t('updated', { time })].filter(Boolean).join(' · ');
}

/** Everything that either platform draws, as text and palette names. `timeOf(bus)` words a bus's time. */
export function describeWidget(snapshot, { notice, stale, services }, timeOf) {
    const hasStop = Boolean(snapshot?.stopCode);

    return {
        title: hasStop ? snapshot.stopName : t('widget.title'),
        link: hasStop ? `${HOME}stop/${snapshot.stopCode}` : HOME,
        tone: stale ? 'offline' : 'text',
        notice: notice ? t(notice === 'noBuses' ? notice : `widget.${notice}`) : '',
        footer: hasStop ? describeSource(snapshot, stale) : '',
        services: services.map(({ serviceNo, destinationName, buses }) => ({
            serviceNo,
            destinationName,
            buses: SLOTS.map(slot => describeBus(buses[slot], stale, timeOf))
        }))
    };
}

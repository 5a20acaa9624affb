import { HOUR, SECOND } from '../../includes/rules/time';

const UNUSED_SLOT = {
    OriginCode: '', DestinationCode: '', EstimatedArrival: '', Monitored: 0, Latitude: '', Longitude: '',
    VisitNumber: '', Load: '', Feature: '', Type: ''
};

/** An instant as DataMall writes it: whole seconds on Singapore's clock. */
export const writeInstant = instant =>
    `${new Date(Math.ceil(instant / SECOND) * SECOND + 8 * HOUR).toISOString().slice(0, 19)}+08:00`;

const writeDegrees = degrees => (degrees ? degrees.toFixed(7) : '0.0');

const writeBus = bus => (bus ? {
    OriginCode: bus.originCode,
    DestinationCode: bus.destinationCode,
    EstimatedArrival: writeInstant(bus.arrival),
    Monitored: Number(bus.monitored),
    Latitude: writeDegrees(bus.lat),
    Longitude: writeDegrees(bus.lon),
    VisitNumber: String(bus.visit),
    Load: bus.load,
    Feature: bus.wheelchair ? 'WAB' : '',
    Type: bus.type
} : UNUSED_SLOT);

/** One entry of a BusArrival reply's `Services`. */
export const writeService = ({ serviceNo, operator = 'SBST' }, buses) => ({
    ServiceNo: serviceNo,
    Operator: operator,
    NextBus: writeBus(buses[0]),
    NextBus2: writeBus(buses[1]),
    NextBus3: writeBus(buses[2])
});

import { parseCrowdForecast, parseLiveCrowd } from './parseCrowd';
import { request, RequestFailure } from './request';

const KINDS = {
    live: { path: '/PCDRealTime', parse: parseLiveCrowd },
    forecast: { path: '/PCDForecast', parse: parseCrowdForecast }
};

/** One line's 'live' or 'forecast' crowd readings, as `{readings, source}`. */
export async function fetchCrowd(kind, trainLine) {
    const { body, source } = await request(KINDS[kind].path, { TrainLine: trainLine });
    const readings = KINDS[kind].parse(body, trainLine);
    if (!readings) throw new RequestFailure('delayed');

    return { readings, source };
}

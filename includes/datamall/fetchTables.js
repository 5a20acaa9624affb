import { parseRouteStops, parseServices, parseStops } from './parseTables';
import { request, RequestFailure } from './request';
import { SECOND } from '../rules/time';

const USUAL_PAGE_SIZE = 500;
// Android opens five connections to a host and a browser six, and one must stay free for arrivals.
const PAGES_AT_ONCE = 4;
const PAGE_TIMEOUT = 20 * SECOND;
const RETRY_PAUSES = [300, 1500];
// Today's tables take 11, 2 and 54 pages. Each row limit is about twenty times today's count.
const MOST_PAGES = 1200;
const TABLES = {
    stops: { path: '/BusStops', parse: parseStops, mostRows: 100_000 },
    services: { path: '/BusServices', parse: parseServices, mostRows: 20_000 },
    routeStops: { path: '/BusRoutes', parse: parseRouteStops, mostRows: 500_000 }
};

async function fetchPage(table, skip, attempt = 0) {
    try {
        const { body, source } = await request(table.path, { $skip: skip }, PAGE_TIMEOUT);
        if (!Array.isArray(body?.value)) throw new RequestFailure('delayed');

        // A bad row is left out, but a page of them would cut a piece out of the table.
        const records = table.parse(body.value);
        if (records.length < Math.floor(body.value.length / 2)) throw new RequestFailure('delayed');

        return { size: body.value.length, records, source, firstRow: JSON.stringify(body.value[0]) };
    } catch (error) {
        // Parallel paging meets an occasional 500.
        if (error.kind !== 'delayed' || attempt === RETRY_PAUSES.length) throw error;
        await new Promise(resolve => setTimeout(resolve, RETRY_PAUSES[attempt]));

        return fetchPage(table, skip, attempt + 1);
    }
}

/**
 * Downloads 'stops', 'services' or 'routeStops', and resolves to `{records, source}`. Pages are asked for ahead at a
 * guessed size, but each is taken only where the one before it ended, so another page size loses no row.
 */
export async function fetchTable(name, onProgress) {
    const table = TABLES[name];
    const asked = new Map();
    const pageAt = skip => {
        if (!asked.has(skip)) {
            asked.set(skip, fetchPage(table, skip));
            // A page asked for ahead may never be awaited.
            asked.get(skip).catch(() => {});
        }

        return asked.get(skip);
    };

    const pages = [];
    let pageSize = USUAL_PAGE_SIZE;
    let skip = 0;

    while (pages.length < MOST_PAGES && skip <= table.mostRows) {
        for (let ahead = 0; ahead < PAGES_AT_ONCE; ahead++) pageAt(skip + ahead * pageSize);
        const page = await pageAt(skip);
        // A server that ignores $skip would never end.
        if (page.size > 0 && page.firstRow === pages.at(-1)?.firstRow) break;
        pages.push(page);

        const mayBeLast = page.size === 0 || (skip > 0 && page.size < pageSize);
        if (mayBeLast && (await pageAt(skip + pageSize)).size === 0) {
            // A download that stops early ends on a full page. Where a table really does, only one row is left at skip − 1.
            if (page.size === 0 && skip > 0 && (await pageAt(skip - 1)).size > 1) break;

            return { records: pages.flatMap(({ records }) => records), source: pages[0].source };
        }
        // An empty page with rows after it is a hole.
        if (page.size === 0) break;

        pageSize = page.size;
        skip += page.size;
        onProgress?.(skip);
    }

    throw new RequestFailure('delayed');
}

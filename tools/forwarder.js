import { corsHeaders, DATA_PATHS, isFromThisMachine, listen, readDataUrl, refusal, send } from './stand-in/http';
import { FAILURES } from './stand-in/switches';

// Longer than the app waits, so that the app sees a slow DataMall as a timeout of its own.
const LONGEST_WAIT_MS = 20000;

async function ask(url, key) {
    // Following a redirect would hand the key to another address.
    const reply = await fetch(url, {
        headers: { AccountKey: key, Accept: 'application/json' }, redirect: 'manual', signal: AbortSignal.timeout(LONGEST_WAIT_MS)
    });
    const text = await reply.text();
    const quota = FAILURES.quota.body;

    // A fault may repeat the key in any spelling, so none of its own words are passed on.
    const isFault = !reply.ok || text.includes('"fault"');
    const fault = text.includes(quota.fault.detail.errorcode) ? quota : '';

    return { status: reply.status, body: isFault ? fault : text.replaceAll(key, ''), date: reply.headers.get('Date') };
}

/** Lets a browser on this machine reach DataMall at `upstream`, which allows no page to call it, and adds the key. */
export function startForwarder({ key, upstream, port = 0 }) {
    return listen(async (request, response) => {
        if (!isFromThisMachine(request)) return send(response, refusal(403, 'Only pages on this machine may use the forwarder.'));

        const headers = corsHeaders(request.headers.origin ?? '*');
        const dataUrl = readDataUrl(request.url);
        if (!DATA_PATHS.includes(dataUrl?.path)) return send(response, { ...refusal(404, 'Not a DataMall path.'), headers });
        if (request.method === 'OPTIONS') return send(response, { status: 204, headers });
        if (request.method !== 'GET') return send(response, { ...refusal(405, 'Use GET.'), headers });

        try {
            const { date, ...reply } = await ask(upstream + dataUrl.path + dataUrl.search, key);
            // The app sets its clock by Date, so it gets DataMall's or none.
            response.sendDate = false;
            send(response, { ...reply, headers: { ...headers, ...date && { Date: date } } });
        } catch {
            // The error may hold the key. A dropped connection tells the app what it needs: DataMall is out of reach.
            response.destroy();
        }
    }, port, '127.0.0.1');
}

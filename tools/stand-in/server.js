import { answer } from './answer';
import { control, CONTROL_PATH } from './control';
import { corsHeaders, listen, readDataUrl, refusal, send } from './http';
import { loadNetwork } from './network';
import { loadReplay } from './replay';
import { SAMPLE_NETWORK } from './sampleNetwork';
import { checkSwitches, DEFAULT_SWITCHES } from './switches';
import { serveWeb } from './web';

const REQUESTS_KEPT = 10000;

const serveNoWeb = (request, response) => send(response, refusal(404, 'This is the DataMall stand-in. It serves no web export.'));

/** Starts a server with DataMall's paths and shapes. docs/stand-in.md lists its options and switches. */
export async function startStandIn({ port = 0, host = '127.0.0.1', tables, web, replay = [], delayMs, now = Date.now } = {}) {
    const initial = {
        network: loadNetwork(tables ?? SAMPLE_NETWORK),
        replay: loadReplay([replay].flat()),
        switches: { ...DEFAULT_SWITCHES, ...checkSwitches({ delayMs }) }
    };
    const serveOther = web ? serveWeb(web) : serveNoWeb;
    const requests = [];
    let state = initial;

    const clock = () => now() + state.switches.clockOffsetMs;

    function set(changes) {
        state = { ...state, switches: { ...state.switches, ...checkSwitches(changes) } };
        if ('script' in changes) state.scriptSetAt = clock();
    }

    function reset() {
        state = initial;
        requests.length = 0;
    }

    function serveData(request, response, { path, search }) {
        const headers = { ...corsHeaders('*'), 'X-Sample-Data': state.network.id };
        if (request.method === 'OPTIONS') return send(response, { status: 204, headers });
        if (request.method !== 'GET') return send(response, { ...refusal(405, 'Use GET.'), headers });

        const asked = { path, query: Object.fromEntries(new URLSearchParams(search)), at: clock() };
        if (requests.push(asked) > REQUESTS_KEPT) requests.shift();

        // A reply that is on its way is not changed by a later switch.
        const reply = answer(state, asked, asked.at);
        if (!reply) return;

        const sendReply = () => send(response, { ...reply, headers: { ...headers, Date: new Date(clock()).toUTCString() } });
        if (state.switches.delayMs === 0) return sendReply();

        const timer = setTimeout(sendReply, state.switches.delayMs);
        response.on('close', () => clearTimeout(timer));
    }

    const server = await listen(async (request, response) => {
        const dataUrl = readDataUrl(request.url);

        if (dataUrl) serveData(request, response, dataUrl);
        else if (request.url === CONTROL_PATH) send(response, await control(request, { get: () => state.switches, set, reset }));
        else serveOther(request, response);
    }, port, host);

    return { ...server, set, reset, requests };
}

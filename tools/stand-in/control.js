import { json } from 'node:stream/consumers';

import { isFromThisMachine, refusal } from './http';

export const CONTROL_PATH = '/stand-in';
const LARGEST_BODY = 5e6;

/** The reply to a request that reads (GET), changes (POST) or resets (DELETE) the switches. */
export async function control(request, { get, set, reset }) {
    if (!isFromThisMachine(request)) return refusal(403, 'Switches can be changed only from this machine.');

    if (request.method === 'POST') {
        if (!(request.headers['content-length'] <= LARGEST_BODY)) return refusal(413, 'Send a Content-Length of at most 5 MB.');
        try {
            set(await json(request));
        } catch (error) {
            return refusal(400, error.message);
        }
    } else if (request.method === 'DELETE') {
        reset();
    } else if (request.method !== 'GET') {
        return refusal(405, 'Use GET, POST or DELETE.');
    }

    return { body: get() };
}

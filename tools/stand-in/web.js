import fs from 'node:fs';
import path from 'node:path';

import compression from 'compression';
import serveStatic from 'serve-static';

import { refusal, send } from './http';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** A request handler for a web export: its files, and its one page at every address that names no file. */
export function serveWeb(folder) {
    if (!fs.existsSync(path.join(folder, 'index.html')))
        throw new Error(`${folder} has no index.html. Run npm run build:web first.`);

    const compress = compression();
    const serveFile = serveStatic(folder, {
        redirect: false,
        setHeaders: (response, file) =>
            response.setHeader(
                'Cache-Control',
                HASHED_NAME.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache'
            )
    });

    return (request, response) => {
        const isPage = request.headers.accept?.includes('text/html') || !path.posix.extname(request.url.split('?')[0]);
        const notFound = () => (response.headersSent ? response.destroy() : send(response, refusal(404, 'Not found')));
        const servePage = () => serveFile(Object.assign(request, { url: '/index.html' }), response, notFound);

        compress(request, response, () => serveFile(request, response, error => (isPage && !error ? servePage() : notFound())));
    };
}

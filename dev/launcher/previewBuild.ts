import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { PROJECT_DIRECTORY } from './directories';
import { runExpo } from './expo';
import { listenOnLoopback, LOOPBACK_HOST } from './listen';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');

export interface PreviewServer {
    readonly url: string;
    stop(): void;
}

/** Exports a production build of the browser preview and serves it on a free port. */
export async function servePreviewBuild(): Promise<PreviewServer> {
    // Metro's default is a single worker on two cores.
    const options = ['--platform', 'web', '--no-minify', '--max-workers', String(os.availableParallelism())];
    await runExpo(path.join(PROJECT_DIRECTORY, 'dev'), ['export', ...options]);
    const server = http.createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true }));
    return {
        url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
        stop() {
            server.closeAllConnections();
            server.close();
        },
    };
}

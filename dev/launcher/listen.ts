import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves with the bound port. `port` 0 takes any free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
    server.listen(port, LOOPBACK_HOST);
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
}

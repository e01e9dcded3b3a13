import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_REDIS_PORT = 6379;
const TEST_DATABASE_NUMBER = 14;

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export function getTestRedisUrl(): string {
    const url = new URL(REDIS_URL);
    url.pathname = `/${TEST_DATABASE_NUMBER}`;
    return url.href;
}

export async function checkRedis(): Promise<void> {
    const { hostname, port, host } = new URL(REDIS_URL);
    const socket = net.connect(Number(port || DEFAULT_REDIS_PORT), hostname);
    try {
        await once(socket, 'connect');
    } catch (error) {
        throw new Error(`Redis does not answer at ${host}. Start it, or set REDIS_URL.\n${String(error)}`);
    } finally {
        socket.destroy();
    }
}

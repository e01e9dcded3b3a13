import { randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';
import { listenOnLoopback } from '../../dev/launcher/listen';
import type { ApiSchemas } from '../../src/api/schemas';
import type { TestServer } from '../sync/TestDevice';
import { MemoryAccounts, ProblemError, type MemoryAccount } from './MemoryAccounts';
import { MemoryRecords } from './MemoryRecords';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const DEFAULT_PAGE_SIZE = 500;

interface StoredBlob {
    readonly ownerId: string;
    readonly bytes: Buffer;
}

export interface MemoryServer extends TestServer {
    /** By key. A test may delete one, as the server's purge of unreferenced blobs does. */
    readonly blobs: Map<string, StoredBlob>;
    /** While muted, sockets get no `record:changed`, as when another instance takes the push and Redis is down. */
    setAnnouncementsMuted(isMuted: boolean): void;
    sendHeartbeats(): void;
    replaceDataGeneration(): void;
}

interface Request {
    readonly method: string;
    readonly url: URL;
    readonly token: string;
    readonly body: Buffer;
}

/**
 * The API's accounts, sync, blobs and socket on a loopback port, with all data in memory. The contract tests hold it to
 * the Go server's behavior. A `TestDevice` reaches it through a proxy that can delay, drop or answer 500.
 */
export async function startMemoryServer(): Promise<MemoryServer> {
    const accounts = new MemoryAccounts();
    const blobs = new Map<string, StoredBlob>();
    const socketUserIds = new Map<WebSocket, string>();
    const records = new MemoryRecords(() => accounts.listUsers(), announceChange);
    let areAnnouncementsMuted = false;
    let dataGeneration = randomUUID();

    function sendMessage(socket: WebSocket, message: ApiSchemas['ServerMessage']): void {
        socket.send(JSON.stringify(message));
    }

    function sendCursor(socket: WebSocket, userId: string, type: ApiSchemas['CursorMessage']['type']): void {
        sendMessage(socket, { type, lastChangedAt: records.pull(userId, '', Infinity).nextCursor });
    }

    function announceChange(userId: string, { entity, entityId }: ApiSchemas['Change']): void {
        for (const [socket, socketUserId] of socketUserIds) {
            if (socketUserId === userId && !areAnnouncementsMuted) {
                sendMessage(socket, { type: 'record:changed', room: `user:${userId}`, entity, id: entityId });
            }
        }
    }

    function handleMessage(socket: WebSocket, message: ApiSchemas['ClientMessage']): void {
        if (message.type !== 'auth') {
            return sendMessage(socket, { type: message.type === 'join' ? 'joined' : 'left', room: message.room });
        }
        const userId = accounts.findByToken(message.token)?.user.id;
        if (!userId) {
            return socket.close(UNAUTHORIZED_CLOSE_CODE);
        }
        socketUserIds.set(socket, userId);
        sendCursor(socket, userId, 'ready');
    }

    function routeBlobRequest({ method, url, body }: Request, userId: string): Buffer | undefined {
        const key = url.pathname.slice('/blobs/'.length);
        const blob = blobs.get(key);
        if (method === 'PUT') {
            if (blob && (blob.ownerId !== userId || !blob.bytes.equals(body))) {
                throw new ProblemError(409, 'blob_conflict');
            }
            return void blobs.set(key, { ownerId: userId, bytes: body });
        }
        if (!blob || (blob.ownerId !== userId && !records.canReadBlob(userId, key))) {
            throw new ProblemError(404, 'not_found');
        }
        return blob.bytes;
    }

    function routeAccountRequest({ method, url, token, body }: Request, account: MemoryAccount): object | void {
        const { user } = account;
        const data = body.length > 0 ? JSON.parse(String(body)) : {};
        const serverTime = new Date().toISOString();
        switch (`${method} ${url.pathname}`) {
            case 'POST /auth/logout':
                return accounts.logOut(token);
            case 'POST /auth/verify-email':
                accounts.verifyEmail(account, data.verificationCode);
                records.publishChanges();
                return account.user;
            case 'POST /auth/change-password':
                return accounts.changePassword(account, token, data);
            case 'GET /me':
                return user;
            case 'PATCH /me':
                return (account.user = { ...user, displayName: data.displayName });
            case 'DELETE /me':
                accounts.deleteAccount(account, data.password);
                return records.deleteUserRecords(user.id);
            case 'POST /sync/push': {
                const ownsBlob = (key: string): boolean => blobs.get(key)?.ownerId === user.id;
                return { results: records.push({ user, ownsBlob }, data.ops), serverTime };
            }
            case 'GET /sync/pull': {
                const limit = Number(url.searchParams.get('limit') ?? DEFAULT_PAGE_SIZE);
                const page = records.pull(user.id, url.searchParams.get('since') ?? '', limit);
                return { ...page, dataGeneration, serverTime };
            }
            default:
                throw new ProblemError(404, 'not_found');
        }
    }

    function routeRequest(request: Request): object | void {
        const { pathname } = request.url;
        if (pathname === '/auth/signup' || pathname === '/auth/login') {
            const data = JSON.parse(String(request.body));
            return pathname === '/auth/signup' ? accounts.signUp(data) : accounts.logIn(data);
        }
        const account = accounts.findByToken(request.token);
        if (!account) {
            throw new ProblemError(401, 'unauthorized');
        }
        return pathname.startsWith('/blobs/')
            ? routeBlobRequest(request, account.user.id)
            : routeAccountRequest(request, account);
    }

    async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
        try {
            const result = routeRequest({
                method: message.method ?? '',
                url: new URL(message.url ?? '', 'http://localhost'),
                token: message.headers.authorization?.replace('Bearer ', '') ?? '',
                body: await readStream(message),
            });
            response.end(Buffer.isBuffer(result) ? result : JSON.stringify(result));
        } catch (error) {
            const { status, errorCode } =
                error instanceof ProblemError ? error : new ProblemError(500, 'internal_error');
            response.writeHead(status).end(JSON.stringify({ status, errorCode, detail: String(error) }));
        }
    }

    const server = createServer({ keepAliveTimeout: 0 }, handleRequest);
    const socketServer = new WebSocketServer({ server, path: '/ws' });
    socketServer.on('connection', (socket) => {
        socket.on('message', (data) => handleMessage(socket, JSON.parse(String(data))));
        socket.on('close', () => socketUserIds.delete(socket));
    });

    return {
        apiUrl: `http://127.0.0.1:${await listenOnLoopback(server)}`,
        blobs,
        setAnnouncementsMuted: (isMuted) => void (areAnnouncementsMuted = isMuted),
        replaceDataGeneration: () => void (dataGeneration = randomUUID()),
        sendHeartbeats: () => socketUserIds.forEach((userId, socket) => sendCursor(socket, userId, 'heartbeat')),
        inbox: { waitForCode: async (address) => accounts.findByEmail(address)?.mailedCode ?? '' },
        async stop() {
            socketServer.clients.forEach((socket) => socket.terminate());
            server.closeAllConnections();
            await new Promise((resolve) => server.close(resolve));
        },
    };
}

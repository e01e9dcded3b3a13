import { createServer, request as createRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type Socket } from 'node:net';
import { buffer as readStream } from 'node:stream/consumers';
import { listenOnLoopback } from '../../dev/launcher/listen';

export type Fault =
    /** The server never sees the request. */
    | 'dropRequest'
    /** The server handles the request, but the client gets no response. */
    | 'dropResponse'
    /** The server handles the request twice, and the client gets the second response. */
    | 'duplicate'
    | 'serverError'
    /** The response arrives with its last byte changed. */
    | 'corruptResponse';

export interface Exchange {
    readonly method: string;
    readonly path: string;
    readonly requestBody: Buffer;
    /** Set once the server has answered. */
    responseBody?: Buffer;
}

/** Decides the fate of a request. It delays the request for as long as its promise is pending. */
export type FaultRule = (exchange: Exchange) => Fault | undefined | Promise<Fault | undefined>;

export interface FaultProxy {
    readonly url: string;
    readonly exchanges: Exchange[];
    setFaultRule(rule: FaultRule | null): void;
    /** While blocked, WebSocket connections are cut and refused. */
    setSocketsBlocked(isBlocked: boolean): void;
    /** Resolves when the server has answered every request, including those that the client abandoned. */
    waitUntilIdle(): Promise<void>;
    stop(): Promise<void>;
}

/** A loopback proxy between one device and a test server, which records the traffic and injects faults. */
export async function startFaultProxy(serverUrl: string): Promise<FaultProxy> {
    const { hostname, port } = new URL(serverUrl);
    const exchanges: Exchange[] = [];
    const tunnels = new Set<Socket>();
    const completions: Promise<unknown>[] = [];
    let faultRule: FaultRule | null = null;
    let areSocketsBlocked = false;

    async function forward(
        { method, url, headers }: IncomingMessage,
        body: Buffer,
    ): Promise<[IncomingMessage, Buffer]> {
        const options = { hostname, port, method, path: url, headers: { ...headers, 'accept-encoding': 'identity' } };
        const response = await new Promise<IncomingMessage>((resolve, reject) => {
            createRequest(options, resolve).on('error', reject).end(body);
        });
        return [response, await readStream(response)];
    }

    async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
        const requestBody = await readStream(request);
        const exchange: Exchange = { method: request.method ?? '', path: request.url ?? '', requestBody };
        exchanges.push(exchange);
        const fault = await faultRule?.(exchange);
        if (fault === 'dropRequest') {
            return void response.destroy();
        }
        if (fault === 'serverError') {
            return void response.writeHead(500).end();
        }
        if (fault === 'duplicate') {
            await forward(request, requestBody);
        }
        const [serverResponse, responseBody] = await forward(request, requestBody);
        exchange.responseBody = responseBody;
        if (fault === 'dropResponse') {
            return void response.destroy();
        }
        if (fault === 'corruptResponse') {
            responseBody[responseBody.length - 1] ^= 1;
        }
        response.writeHead(serverResponse.statusCode ?? 500, serverResponse.headers).end(responseBody);
    }

    function openTunnel(request: IncomingMessage, clientSocket: Socket): void {
        if (areSocketsBlocked) {
            return void clientSocket.destroy();
        }
        const serverSocket = connect(Number(port), hostname);
        const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
        serverSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
        for (const [source, destination] of [
            [clientSocket, serverSocket],
            [serverSocket, clientSocket],
        ]) {
            tunnels.add(source);
            source.on('error', () => destination.destroy()).on('close', () => destination.end());
            source.pipe(destination);
        }
    }

    function cutTunnels(): void {
        tunnels.forEach((socket) => socket.destroy());
        tunnels.clear();
    }

    const server = createServer((request, response) => {
        completions.push(handleRequest(request, response).catch(() => response.destroy()));
    });
    // Closing an idle connection could race with a request, which would be a fault that no test asked for.
    server.keepAliveTimeout = 0;
    server.on('upgrade', openTunnel);
    const proxyPort = await listenOnLoopback(server);

    return {
        url: `http://127.0.0.1:${proxyPort}`,
        exchanges,
        setFaultRule: (rule) => void (faultRule = rule),
        setSocketsBlocked(isBlocked) {
            areSocketsBlocked = isBlocked;
            if (isBlocked) {
                cutTunnels();
            }
        },
        waitUntilIdle: async () => void (await Promise.all(completions.splice(0))),
        async stop() {
            cutTunnels();
            server.closeAllConnections();
            await new Promise((resolve) => server.close(resolve));
        },
    };
}

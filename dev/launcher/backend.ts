import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import getPort from 'get-port';
import { createInbox } from './inbox';
import type { Inbox } from './inbox';
import { LOOPBACK_HOST } from './listen';
import { startMailServer } from './mailServer';
import type { ReceivedMail } from './mailServer';
import { checkPostgres, dropDatabase, ensureDatabase, getDatabaseUrl } from './postgres';
import { checkRedis, getTestRedisUrl } from './redis';
import { buildServer, startServer, stopProcess } from './serverProcess';

export interface Backend {
    readonly apiUrl: string;
    readonly inboxUrl: string;
    readonly inbox: Inbox;
    stop(): Promise<void>;
}

export interface BackendOptions {
    readonly httpAddress: string;
    readonly databaseName: string;
    readonly redisUrl: string;
    /** Receives the uploaded files, the signing secret and server.log. */
    readonly dataDirectory: string;
    readonly environment?: Readonly<Record<string, string>>;
    readonly onMail?: (mail: ReceivedMail) => void;
}

// Stored, so that sessions outlive a restart.
function loadJwtSecret(dataDirectory: string): string {
    const secretPath = path.join(dataDirectory, 'jwt-secret');
    if (!fs.existsSync(secretPath)) {
        fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
    }
    return fs.readFileSync(secretPath, 'utf8');
}

/** Builds the Go server and runs it beside a mock SMTP server. */
export async function startBackendWith(options: BackendOptions): Promise<Backend> {
    const { httpAddress, databaseName, redisUrl, dataDirectory, environment, onMail } = options;
    await checkPostgres();
    await checkRedis();
    await buildServer();
    await ensureDatabase(databaseName);
    fs.mkdirSync(dataDirectory, { recursive: true });
    const mailServer = await startMailServer(onMail);
    const serverProcess = await startServer({
        logPath: path.join(dataDirectory, 'server.log'),
        environment: {
            HTTP_ADDRESS: httpAddress,
            DATABASE_URL: getDatabaseUrl(databaseName),
            REDIS_URL: redisUrl,
            BLOB_URL: pathToFileURL(path.join(dataDirectory, 'blobs')).href,
            SMTP_URL: mailServer.smtpUrl,
            MAIL_FROM: 'Rastrum <rastrum@example.com>',
            JWT_SECRET: loadJwtSecret(dataDirectory),
            ...environment,
        },
    }).catch((error: unknown) => {
        mailServer.stop();
        throw error;
    });
    return {
        apiUrl: `http://${httpAddress}`,
        inboxUrl: mailServer.inboxUrl,
        inbox: createInbox(mailServer.inboxUrl),
        async stop() {
            await stopProcess(serverProcess);
            mailServer.stop();
        },
    };
}

/** A backend for tests and benchmarks: a free port, and a new database and directory that `stop` deletes. */
export async function startBackend(environment: Readonly<Record<string, string>> = {}): Promise<Backend> {
    const databaseName = `rastrum_test_${randomBytes(6).toString('hex')}`;
    const dataDirectory = path.join(os.tmpdir(), databaseName);
    const backend = await startBackendWith({
        httpAddress: `${LOOPBACK_HOST}:${await getPort({ host: LOOPBACK_HOST })}`,
        databaseName,
        redisUrl: getTestRedisUrl(),
        dataDirectory,
        // Tests create many accounts from one address.
        environment: { BCRYPT_COST: '4', RATE_LIMIT_AUTH_PER_IP: '1000000', ...environment },
    });
    return {
        ...backend,
        async stop() {
            await backend.stop();
            await dropDatabase(databaseName);
            fs.rmSync(dataDirectory, { recursive: true });
        },
    };
}

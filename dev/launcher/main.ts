// `npm run dev`: the server, a mock SMTP server, Metro for the phone, and the browser preview.
import '../standIns/node/registerSqlLoader';
import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import { DEMO_PASSWORD, DEMO_USERS } from '../demo/demoUsers';
import { seedDemoData } from '../demo/seedDemoData';
import { startBackendWith } from './backend';
import { DATA_DIRECTORY, PROJECT_DIRECTORY } from './directories';
import { spawnExpo } from './expo';
import { findCode } from './inbox';
import { LOOPBACK_HOST } from './listen';
import type { ReceivedMail } from './mailServer';
import { DATABASE_URL } from './postgres';
import { REDIS_URL } from './redis';
import { isAnswering, stopProcess } from './serverProcess';
import { waitUntil } from './waitUntil';

const HTTP_ADDRESS = process.env.HTTP_ADDRESS ?? `${LOOPBACK_HOST}:8080`;
const METRO_PORT = '8081';
const PREVIEW_PORT = '8082';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const EXPO_START_TIMEOUT_MS = 300_000;

const cleanups: (() => Promise<void>)[] = [];

async function stopAll(exitCode: number): Promise<void> {
    await Promise.all(cleanups.map((cleanup) => cleanup()));
    process.exit(exitCode);
}

function printMail(mail: ReceivedMail): void {
    const code = findCode(mail);
    console.log(`Mail to ${mail.recipient}: ${mail.subject}${code ? ` (code ${code})` : ''}`);
}

function stopWithLauncher(name: string, childProcess: ChildProcess): void {
    cleanups.push(() => stopProcess(childProcess));
    childProcess.on('exit', (exitCode) => {
        if (exitCode) {
            console.error(`${name} stopped: exitCode=${exitCode}`);
            void stopAll(exitCode);
        }
    });
}

async function startAll(): Promise<void> {
    const databaseName = new URL(DATABASE_URL).pathname.slice(1);
    const dataDirectory = path.join(DATA_DIRECTORY, databaseName);

    console.log('Building the server. The first build takes a few minutes.');
    const backend = await startBackendWith({
        httpAddress: HTTP_ADDRESS,
        databaseName,
        redisUrl: REDIS_URL,
        dataDirectory,
        environment: { CORS_ORIGINS: `${PREVIEW_URL},http://${LOOPBACK_HOST}:${PREVIEW_PORT}` },
        onMail: printMail,
    });
    cleanups.push(backend.stop);

    const environment = { EXPO_PUBLIC_API_URL: backend.apiUrl };
    stopWithLauncher(
        'Metro',
        spawnExpo(PROJECT_DIRECTORY, ['start', '--dev-client', '--port', METRO_PORT], environment),
    );
    stopWithLauncher(
        'The preview',
        spawnExpo(path.join(PROJECT_DIRECTORY, 'dev'), ['start', '--port', PREVIEW_PORT], environment),
    );

    await seedDemoData(backend);
    await waitUntil(`the preview at ${PREVIEW_URL}`, () => isAnswering(PREVIEW_URL), EXPO_START_TIMEOUT_MS);

    const emails = Object.values(DEMO_USERS).map(({ email }) => email);
    console.log(`
Rastrum is running. Ctrl-C stops it.
  Preview   ${PREVIEW_URL} (the first load takes a minute or two)
  Phone     Metro on port ${METRO_PORT}; build the app with npm run ios or npm run android
  Server    ${backend.apiUrl} (log: ${path.relative(PROJECT_DIRECTORY, dataDirectory)}/server.log)
  Logins    ${emails.join(', ')}
  Password  ${DEMO_PASSWORD}
  Mail is not delivered. Its subject and code are printed here.
`);
}

process.once('SIGINT', () => stopAll(0));
process.once('SIGTERM', () => stopAll(0));

startAll().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return stopAll(1);
});

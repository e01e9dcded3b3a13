import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { startBackendWith, type Backend } from '../../dev/launcher/backend';
import { LOOPBACK_HOST } from '../../dev/launcher/listen';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/launcher/postgres';
import { getTestRedisUrl } from '../../dev/launcher/redis';
import type { TestServer } from './TestDevice';

const runCommand = promisify(execFile);

/** The Go server, with the backup and restore procedures of docs/deployment.md. */
export interface RestorableBackend extends TestServer {
    createBackup(): Promise<void>;
    /** Replaces the database and the files with the last backup, and serves them at the same address. */
    restoreBackup(): Promise<void>;
}

function createDatabaseName(): string {
    return `rastrum_test_${randomBytes(6).toString('hex')}`;
}

export async function startRestorableBackend(): Promise<RestorableBackend> {
    const httpAddress = `${LOOPBACK_HOST}:${await getPort({ host: LOOPBACK_HOST })}`;
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rastrum-restore-'));
    const dumpPath = path.join(dataDirectory, 'rastrum.dump');
    const blobDirectory = path.join(dataDirectory, 'blobs');
    const blobBackupDirectory = path.join(dataDirectory, 'blob-backup');
    const environment = { BCRYPT_COST: '4', RATE_LIMIT_AUTH_PER_IP: '1000000' };
    let databaseName = createDatabaseName();
    let backend = await startServer();

    function startServer(): Promise<Backend> {
        return startBackendWith({ httpAddress, databaseName, redisUrl: getTestRedisUrl(), dataDirectory, environment });
    }

    async function stopServer(): Promise<void> {
        await backend.stop();
        await dropDatabase(databaseName);
    }

    function replaceDirectory(sourceDirectory: string, targetDirectory: string): void {
        fs.rmSync(targetDirectory, { recursive: true, force: true });
        fs.cpSync(sourceDirectory, targetDirectory, { recursive: true });
    }

    return {
        apiUrl: backend.apiUrl,
        inbox: { waitForCode: (address, subjectPattern) => backend.inbox.waitForCode(address, subjectPattern) },
        async createBackup() {
            await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, getDatabaseUrl(databaseName)]);
            replaceDirectory(blobDirectory, blobBackupDirectory);
        },
        async restoreBackup() {
            await stopServer();
            databaseName = createDatabaseName();
            await ensureDatabase(databaseName);
            const databaseUrl = getDatabaseUrl(databaseName);
            await runCommand('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, dumpPath]);
            await runCommand('psql', [databaseUrl, '--command=UPDATE deployment SET data_generation = DEFAULT']);
            replaceDirectory(blobBackupDirectory, blobDirectory);
            backend = await startServer();
        },
        async stop() {
            await stopServer();
            fs.rmSync(dataDirectory, { recursive: true });
        },
    };
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// With no host, psql and the server both use the local socket and the PG* variables.
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///rastrum_dev';

export function getDatabaseUrl(databaseName: string): string {
    const url = new URL(DATABASE_URL);
    url.pathname = `/${databaseName}`;
    return url.href;
}

/** Runs `sql` in the maintenance database. In it, `:"name"` is `databaseName` as an identifier and `:'name'` as text. */
async function runMaintenanceSql(sql: string, databaseName = ''): Promise<string> {
    const options = [
        '--no-psqlrc',
        '--no-password',
        '--tuples-only',
        '--set=ON_ERROR_STOP=1',
        `--set=name=${databaseName}`,
    ];
    const execution = promisify(execFile)('psql', [...options, getDatabaseUrl('postgres')]);
    // A psql that cannot connect exits before it reads; `execution` reports that failure.
    execution.child.stdin?.on('error', () => undefined).end(sql);
    return (await execution).stdout.trim();
}

export async function checkPostgres(): Promise<void> {
    try {
        await runMaintenanceSql('SELECT 1');
    } catch (error) {
        const detail = (error as { stderr?: string }).stderr || String(error);
        throw new Error(`PostgreSQL does not answer. Start it, or set DATABASE_URL.\n${detail}`);
    }
}

export async function ensureDatabase(databaseName: string): Promise<void> {
    if (!(await runMaintenanceSql(`SELECT 1 FROM pg_database WHERE datname = :'name'`, databaseName))) {
        await runMaintenanceSql('CREATE DATABASE :"name"', databaseName);
    }
}

export async function dropDatabase(databaseName: string): Promise<void> {
    await runMaintenanceSql('DROP DATABASE IF EXISTS :"name" WITH (FORCE)', databaseName);
}

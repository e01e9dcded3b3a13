import { execFile, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { DATA_DIRECTORY, PROJECT_DIRECTORY } from './directories';
import { waitUntil } from './waitUntil';

const SERVER_BINARY_PATH = path.join(DATA_DIRECTORY, 'bin', 'server');

export interface ServerOptions {
    readonly environment: Readonly<Record<string, string>> & { readonly HTTP_ADDRESS: string };
    readonly logPath: string;
}

export async function buildServer(): Promise<void> {
    await promisify(execFile)('go', ['build', '-buildvcs=false', '-o', SERVER_BINARY_PATH, './cmd/server'], {
        cwd: path.join(PROJECT_DIRECTORY, 'server'),
    });
}

export async function isAnswering(url: string): Promise<boolean> {
    return fetch(url).then(
        (response) => response.ok,
        () => false,
    );
}

/** Starts the binary that `buildServer` made, and resolves once it is ready for requests. */
export async function startServer({ environment, logPath }: ServerOptions): Promise<ChildProcess> {
    const logDescriptor = fs.openSync(logPath, 'w');
    const serverProcess = spawn(SERVER_BINARY_PATH, {
        env: { ...process.env, ...environment },
        stdio: ['ignore', logDescriptor, logDescriptor],
    });
    fs.closeSync(logDescriptor);
    await waitUntil(`the server at HTTP_ADDRESS=${environment.HTTP_ADDRESS}`, () => {
        if (serverProcess.exitCode !== null) {
            throw new Error(
                `The server exited: exitCode=${serverProcess.exitCode}\n${fs.readFileSync(logPath, 'utf8')}`,
            );
        }
        return isAnswering(`http://${environment.HTTP_ADDRESS}/healthz`);
    });
    return serverProcess;
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
    if (childProcess.exitCode === null && childProcess.signalCode === null) {
        childProcess.kill();
        await once(childProcess, 'exit');
    }
}

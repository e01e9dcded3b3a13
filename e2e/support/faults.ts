import type { Page } from '@playwright/test';

declare global {
    interface Window {
        sqliteFault?: { pattern: string; message: string };
    }
}

const SQLITE_FAULT_SCRIPT = `;{
    const initializeSqlite = globalThis.sqlite3InitModule;
    globalThis.sqlite3InitModule = async () => {
        const sqlite = await initializeSqlite();
        const { prepare } = sqlite.oo1.DB.prototype;
        sqlite.oo1.DB.prototype.prepare = function (sql) {
            const fault = window.sqliteFault;
            if (fault && new RegExp(fault.pattern).test(sql)) {
                throw new Error(fault.message);
            }
            return prepare.call(this, sql);
        };
        return sqlite;
    };
}`;

/** Reloads the page with a SQLite that `failReads` and `fillDisk` can make fail. */
export async function installSqliteFaults(page: Page) {
    await page.route('**/sqlite/sqlite3.js', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()) + SQLITE_FAULT_SCRIPT });
    });
    await page.reload();
}

function setSqliteFault(page: Page, fault: Window['sqliteFault']) {
    return page.evaluate((sqliteFault) => void (window.sqliteFault = sqliteFault), fault);
}

/** Makes each statement that matches `pattern` fail, instead of those of an earlier fault. */
export function failReads(page: Page, pattern: RegExp) {
    return setSqliteFault(page, { pattern: pattern.source, message: 'SQLITE_IOERR: disk I/O error' });
}

export function fillDisk(page: Page) {
    return setSqliteFault(page, { pattern: '^\\s*insert', message: 'SQLITE_FULL: database or disk is full' });
}

export function clearSqliteFault(page: Page) {
    return setSqliteFault(page, undefined);
}

/** Answers each request that matches `urlGlob` with an error of the API, until `page.unroute(urlGlob)`. */
export function refuseRequests(page: Page, urlGlob: string, status: number, errorCode: string) {
    return page.route(urlGlob, (route) =>
        route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' }, json: { errorCode } }),
    );
}

/** Leaves each request that matches `urlGlob` unanswered. */
export function stallRequests(page: Page, urlGlob: string) {
    return page.route(urlGlob, () => undefined);
}

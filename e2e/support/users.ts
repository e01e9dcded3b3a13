import { randomUUID } from 'node:crypto';
import { createInbox } from '../../dev/launcher/inbox';

export interface TestUser {
    readonly id: string;
    readonly email: string;
    readonly password: string;
    readonly displayName: string;
    /** A session of its own, for setting up or checking state through the HTTP API. */
    readonly token: string;
}

export function getInbox() {
    return createInbox(process.env.E2E_INBOX_URL);
}

export function createEmail(displayName: string) {
    return `${displayName.toLowerCase().replace(/\W+/g, '')}-${randomUUID().slice(0, 6)}@example.com`;
}

/** Calls the server and resolves with the JSON body, if there is one. Rejects unless the status is 2xx. */
export async function callApi(method: string, path: string, { token = '', body = undefined as unknown } = {}) {
    const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
        method,
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
        body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
        throw new Error(`${method} ${path} failed: status=${response.status} body=${text}`);
    }
    return text ? JSON.parse(text) : undefined;
}

export async function createUser({
    displayName = 'Musician',
    email = createEmail(displayName),
    isVerified = false,
} = {}): Promise<TestUser> {
    const password = randomUUID();
    const { token, user } = await callApi('POST', '/auth/signup', { body: { email, password, displayName } });
    if (isVerified) {
        const verificationCode = await getInbox().waitForCode(email);
        await callApi('POST', '/auth/verify-email', { token, body: { verificationCode } });
    }
    return { id: user.id, email, password, displayName, token };
}

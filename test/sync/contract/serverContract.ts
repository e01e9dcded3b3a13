import { createTestUser, type TestServer } from '../TestDevice';
import type { ContractFixture } from './ContractFixture';
import { defineAccountTests } from './accounts';
import { defineFileTests } from './files';
import { defineRecordTests } from './records';
import { defineSharingTests } from './sharing';
import { defineSocketTests } from './socket';

/** What the app relies on from a server. It runs against the Go server and the in-memory one, so they cannot drift. */
export function describeServerContract(startServer: () => Promise<TestServer>) {
    const fixture = {} as ContractFixture;

    beforeAll(async () => {
        fixture.server = await startServer();
        fixture.owner = await createTestUser(fixture.server);
        fixture.member = await createTestUser(fixture.server, { isVerified: true });
    }, 600_000);

    afterAll(() => fixture.server.stop());

    describe('accounts', () => defineAccountTests(fixture));
    describe('records', () => defineRecordTests(fixture));
    describe('files', () => defineFileTests(fixture));
    describe('sharing', () => defineSharingTests(fixture));
    describe('socket', () => defineSocketTests(fixture));
}

import type { TestServer, TestUser } from '../TestDevice';

/** The server under test and two of its users. The fields are set before the first test runs. */
export interface ContractFixture {
    server: TestServer;
    owner: TestUser;
    /** A user with a verified address, so that an invite activates. */
    member: TestUser;
}

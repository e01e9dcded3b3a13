import { createApiClient } from '../../../src/api/ApiClient';
import { createTestUser, TEST_PASSWORD } from '../TestDevice';
import type { ContractFixture } from './ContractFixture';

export function defineAccountTests(fixture: ContractFixture) {
    test('refuses a second account for an address, whatever its case', async () => {
        const { server, owner } = fixture;
        const request = { email: owner.email.toUpperCase(), password: TEST_PASSWORD, displayName: 'Director' };
        await expect(createApiClient(server).signUp(request)).rejects.toMatchObject({ errorCode: 'email_taken' });
    });

    test('refuses a wrong password', async () => {
        const { server, owner } = fixture;
        const login = createApiClient(server).logIn({ email: owner.email, password: 'wrong password' });
        await expect(login).rejects.toMatchObject({ errorCode: 'invalid_credentials' });
    });

    test('revokes the token at logout', async () => {
        const { server } = fixture;
        const { api } = await createTestUser(server);
        await api.logOut();
        await expect(api.getCurrentUser()).rejects.toMatchObject({ errorCode: 'unauthorized' });
    });

    test('revokes only the other sessions when the password changes', async () => {
        const { server } = fixture;
        const user = await createTestUser(server);
        const { token } = await createApiClient(server).logIn({ email: user.email, password: TEST_PASSWORD });
        await user.api.changePassword({ currentPassword: TEST_PASSWORD, newPassword: 'another password' });
        const otherApi = createApiClient({ apiUrl: server.apiUrl, getToken: () => token });
        await expect(otherApi.getCurrentUser()).rejects.toMatchObject({ errorCode: 'unauthorized' });
        await expect(user.api.getCurrentUser()).resolves.toMatchObject({ id: user.id });
    });
}

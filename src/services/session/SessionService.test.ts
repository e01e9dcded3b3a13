import { waitUntil } from '../../../dev/launcher/waitUntil';
import { draftFolder } from '../../../test/recordDrafts';
import { createTestUser, TEST_PASSWORD } from '../../../test/sync/TestDevice';
import { pullServerView, readDeviceView } from '../../../test/sync/serverView';
import { setUpSyncScenario } from '../../../test/sync/syncScenario';
import { importTestScore } from '../../../test/sync/testScores';
import { createApiClient } from '../../api/ApiClient';
import { saveRecord } from '../../sync/edits';

const scenario = setUpSyncScenario();

function getState(device) {
    return device.session.state.getState();
}

function addFolder({ account }) {
    return saveRecord(account, 'folder', draftFolder(account.userId));
}

function createClient(token) {
    return createApiClient({ apiUrl: scenario.server.apiUrl, getToken: () => token });
}

async function expireSession({ account }) {
    await createClient(account.api.getToken()).logOut();
    await account.sync.syncNow();
}

function waitForRevocation(token) {
    return waitUntil('the revocation', () =>
        createClient(token)
            .getCurrentUser()
            .then(
                () => null,
                (error) => error.errorCode,
            ),
    );
}

test('opens the library at a cold start without a network', async () => {
    const phone = await scenario.openDevice();
    const folder = addFolder(phone);
    phone.setOnline(false);
    await phone.killAndRestart();
    expect(Object.values(readDeviceView(phone.account.db))).toEqual([folder]);
});

test('opens the library at a cold start while the server does not answer', async () => {
    const phone = await scenario.openDevice();
    phone.proxy.setFaultRule(() => new Promise(() => undefined));
    await phone.killAndRestart();
    expect(getState(phone)).toMatchObject({ status: 'signedIn', user: { id: scenario.user.id } });
});

test('stays signed out after a wrong password', async () => {
    const phone = await scenario.openDevice();
    await phone.session.signOut();
    const signIn = phone.session.signIn({ email: scenario.user.email, password: 'wrong password' });
    await expect(signIn).rejects.toMatchObject({ errorCode: 'invalid_credentials' });
    expect(getState(phone)).toEqual({ status: 'signedOut', expiredUser: null });
});

test("keeps each account's data apart, and sends unsent edits at that account's next sign-in", async () => {
    const phone = await scenario.openDevice();
    const otherUser = await createTestUser(scenario.server);
    phone.setOnline(false);
    const folder = addFolder(phone);
    await phone.session.signOut();
    phone.setOnline(true);
    await phone.signIn(otherUser);
    await phone.sync();
    expect([readDeviceView(phone.account.db), await pullServerView(otherUser.api)]).toEqual([{}, {}]);
    await phone.session.signOut();
    await phone.signIn(scenario.user);
    await phone.sync();
    expect(Object.values(await pullServerView(scenario.user.api))).toEqual([folder]);
});

test('revokes the token of an offline sign-out at the next start', async () => {
    const phone = await scenario.openDevice();
    const token = phone.account.api.getToken();
    phone.proxy.setFaultRule(() => 'dropRequest');
    await phone.session.signOut();
    await waitUntil('the logout attempt', () => phone.proxy.exchanges.some(({ path }) => path === '/auth/logout'));
    phone.proxy.setFaultRule(null);
    await phone.killAndRestart();
    expect(getState(phone).status).toBe('signedOut');
    expect(await waitForRevocation(token)).toBe('unauthorized');
});

test('returns to sign-in on expiry, allows offline edits, and sends them after the next sign-in', async () => {
    const phone = await scenario.openDevice();
    await expireSession(phone);
    expect(getState(phone)).toMatchObject({ status: 'signedOut', expiredUser: { id: scenario.user.id } });
    await phone.killAndRestart();
    phone.session.continueOffline();
    const folder = addFolder(phone);
    await phone.sync();
    expect(getState(phone)).toMatchObject({ status: 'signedIn', isExpired: true });
    await phone.signIn(scenario.user);
    await phone.sync();
    expect(Object.values(await pullServerView(scenario.user.api))).toEqual([folder]);
});

test('defers an expiry until the last hold is released', async () => {
    const phone = await scenario.openDevice();
    const releaseViewer = phone.session.holdSession();
    await expireSession(phone);
    releaseViewer();
    const releasePerformance = phone.session.holdSession();
    await phone.sync();
    expect(getState(phone).status).toBe('signedIn');
    releasePerformance();
    await Promise.resolve();
    expect(getState(phone).status).toBe('signedOut');
});

test('does not return to sign-in when a viewer closes during offline reading', async () => {
    const phone = await scenario.openDevice();
    await expireSession(phone);
    phone.session.continueOffline();
    phone.session.holdSession()();
    await phone.sync();
    expect(getState(phone).status).toBe('signedIn');
});

test('stores a new name and a verification across a restart', async () => {
    const phone = await scenario.openDevice();
    await phone.session.changeDisplayName('Director');
    await phone.session.verifyEmail(await scenario.server.inbox.waitForCode(scenario.user.email));
    phone.setOnline(false);
    phone.proxy.setFaultRule(() => 'dropRequest');
    await phone.killAndRestart();
    expect(getState(phone).user).toMatchObject({ displayName: 'Director', emailVerified: true });
});

test('picks up a name from another device on foreground', async () => {
    const phone = await scenario.openDevice();
    await scenario.user.api.updateCurrentUser({ displayName: 'Director' });
    phone.services.enterForeground();
    await waitUntil('the new name', () => getState(phone).user.displayName !== scenario.user.displayName);
    expect(phone.account.getUser().displayName).toBe('Director');
});

test('keeps the account when the password for its deletion is wrong', async () => {
    const phone = await scenario.openDevice();
    await expect(phone.session.deleteAccount('wrong password')).rejects.toMatchObject({
        errorCode: 'invalid_credentials',
    });
    expect(getState(phone)).toMatchObject({ status: 'signedIn', isExpired: false });
});

test("erases a deleted account's database and files", async () => {
    const phone = await scenario.openDevice();
    await importTestScore(phone.account);
    const deleteDatabase = jest.spyOn(phone.services.databases, 'delete');
    await phone.session.deleteAccount(TEST_PASSWORD);
    expect(getState(phone)).toEqual({ status: 'signedOut', expiredUser: null });
    expect(phone.services.files.listNames('accounts')).toEqual([]);
    expect(deleteDatabase).toHaveBeenCalledWith(expect.stringContaining(scenario.user.id));
});

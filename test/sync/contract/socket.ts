import { once } from 'node:events';
import WebSocket from 'ws';
import { draftFolder } from '../../recordDrafts';
import { createTestUser } from '../TestDevice';
import type { ContractFixture } from './ContractFixture';
import { createOp, push } from './requests';

async function openSocket(user, token = user.api.getToken()) {
    const socket = new WebSocket(user.api.socketUrl);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token }));
    return socket;
}

function waitForMessage(socket, type) {
    return new Promise((resolve) => {
        socket.on('message', (data) => {
            const message = JSON.parse(String(data));
            if (message.type === type) {
                resolve(message);
            }
        });
    });
}

export function defineSocketTests(fixture: ContractFixture) {
    test("announces a change to the user's other devices", async () => {
        const { server } = fixture;
        const user = await createTestUser(server);
        const socket = await openSocket(user);
        await waitForMessage(socket, 'ready');
        const announcement = waitForMessage(socket, 'record:changed');
        const folder = createOp('folder', draftFolder(user.id));
        await push(user, folder);
        expect(await announcement).toMatchObject({ entity: 'folder', id: folder.entityId });
        socket.close();
    });

    test('closes with 4401 for an invalid token', async () => {
        const { owner } = fixture;
        const [closeCode] = await once(await openSocket(owner, 'invalid'), 'close');
        expect(closeCode).toBe(4401);
    });
}

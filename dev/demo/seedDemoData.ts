import type { Account } from '../../src/services/account/Account';
import { ImportBatch } from '../../src/services/library/ImportBatch';
import { createFolder } from '../../src/services/library/libraryEdits';
import { SessionService } from '../../src/services/session/SessionService';
import { getErrorCode } from '../../src/sync/syncErrors';
import type { Backend } from '../launcher/backend';
import { createNodeServices } from '../standIns/node/nodeServices';
import { DEMO_PASSWORD, DEMO_USERS } from './demoUsers';
import { seedEnsembleData } from './ensembleData';
import { DEMO_SCORES } from './scores';
import type { DemoScore } from './scores';

type DemoUser = (typeof DEMO_USERS)[keyof typeof DEMO_USERS];

async function importScores(account: Account, scores: readonly DemoScore[], folderId: string | null): Promise<void> {
    const files = scores.map(({ fileName, bytes }) => ({
        name: fileName,
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        copyTo: async (path: string) => account.files.write(path, bytes),
    }));
    const batch = new ImportBatch(account, files);
    const { signal } = new AbortController();
    await batch.previewFiles(signal);
    await batch.importFiles({ folderId, skipsDuplicates: false, signal });
}

async function seedLibrary(account: Account): Promise<void> {
    const { shenandoah, abideWithMe, amazingGrace, londonderryAir, furElise, minuetInG } = DEMO_SCORES;
    await importScores(account, [shenandoah, abideWithMe, amazingGrace, londonderryAir], null);
    await importScores(account, [furElise, minuetInG], createFolder(account, null, 'Piano pupils').id);
}

/** Creates the demo accounts through the app's own services, unless the database already has them. */
export async function seedDemoData({ apiUrl, inbox }: Backend): Promise<void> {
    const sessions: SessionService[] = [];

    async function signUp(user: DemoUser): Promise<Account> {
        const session = new SessionService({ services: await createNodeServices(), apiUrl });
        sessions.push(session);
        const account = await session.signUp({ ...user, password: DEMO_PASSWORD });
        await session.verifyEmail(await inbox.waitForCode(user.email));
        return account;
    }

    try {
        const director = await signUp(DEMO_USERS.director);
        const accompanist = await signUp(DEMO_USERS.accompanist);
        const student = await signUp(DEMO_USERS.student);
        await seedLibrary(director);
        await seedEnsembleData({ director, accompanist, student });
    } catch (error) {
        if (getErrorCode(error) !== 'email_taken') {
            throw error;
        }
    } finally {
        await Promise.all(sessions.map((session) => session.close()));
    }
}

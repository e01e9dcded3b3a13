import { randomUUID } from 'node:crypto';
import { createTestAccount } from '../../../test/createTestAccount';
import { receiveScore, saveScore } from '../../../test/libraryRecords';
import { draftAnnotation } from '../../../test/recordDrafts';
import { receiveWorkspace } from '../../../test/workspaceRecords';
import { selectSharedScores, selectShareLinks } from '../../storage/workspaces/workspaceRepository';
import { saveRecords } from '../../sync/edits';
import { shareScores, unshareScores } from './scoreSharing';
import { createWorkspace } from './workspaceEdits';
import { listScoreWorkspaces } from './workspaceQueries';

let account;
let workspaceId;
let scoreId;

beforeEach(async () => {
    account = await createTestAccount();
    workspaceId = createWorkspace(account, 'Chamber choir').id;
    scoreId = saveScore(account, {}).id;
});

test('unshares from one workspace only', () => {
    const studioId = createWorkspace(account, 'Studio').id;
    shareScores(account, workspaceId, [scoreId]);
    shareScores(account, studioId, [scoreId]);
    unshareScores(account, workspaceId, [scoreId]);
    expect(listScoreWorkspaces(account, scoreId).map(({ name }) => name)).toEqual(['Studio']);
});

test('keeps one link when a score is shared again', () => {
    shareScores(account, workspaceId, [scoreId, scoreId]);
    unshareScores(account, workspaceId, [scoreId]);
    shareScores(account, workspaceId, [scoreId]);
    expect(selectShareLinks(account.db, [scoreId])).toMatchObject([{ deleted: false }]);
});

test('shares nothing when one score belongs to another user', () => {
    const foreignId = receiveScore(account, { ownerId: randomUUID() }).id;
    expect(() => shareScores(account, workspaceId, [scoreId, foreignId])).toThrow(`share score id=${foreignId}`);
    expect(selectSharedScores(account.db, workspaceId)).toEqual([]);
});

test('refuses sharing by a viewer', () => {
    expect(() => shareScores(account, receiveWorkspace(account, 'viewer'), [scoreId])).toThrow('denied');
});

test("counts only the workspace's live shared annotations", () => {
    shareScores(account, workspaceId, [scoreId]);
    const variants = [{ workspaceId }, { workspaceId, deleted: true }, { workspaceId: randomUUID() }, {}];
    const drafts = variants.map((fields) => draftAnnotation(account.userId, { scoreId, ...fields }));
    saveRecords(account, 'annotation', drafts);
    expect(selectSharedScores(account.db, workspaceId)).toMatchObject([{ annotationCount: 1 }]);
});

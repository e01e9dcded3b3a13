import { DEMO_SCORES } from '../dev/demo/scores';
import { pushWorkspace, uploadScore } from './support/ensembleRecords';
import { expect, test, type OpenDevice } from './support/fixtures';
import {
    chooseScoreAction,
    expectScoreTitles,
    getScoreCard,
    openFolder,
    openScore,
    pressButton,
    submitPrompt,
} from './support/library';
import { createUser } from './support/users';
import { waitForScore } from './support/viewer';

/** Shares Shenandoah, and opens the owner's library and a member's "Shared with me". */
async function openSharedScore(openDevice: OpenDevice) {
    const director = await createUser({ displayName: 'Director', isVerified: true });
    const soprano = await createUser({ displayName: 'Soprano', isVerified: true });
    await pushWorkspace(director, {
        invites: [soprano],
        scores: [await uploadScore(director, DEMO_SCORES.shenandoah)],
    });
    const [member, owner] = await Promise.all([openDevice(soprano), openDevice(director)]);
    await openFolder(member, 'Shared with me');
    await expectScoreTitles(member, ['Shenandoah']);
    return { member, owner, newDot: member.getByRole('img', { name: 'New' }) };
}

test('library: a shared score is marked as new until it is opened, and again after a rename', async ({
    openDevice,
}) => {
    const { member, owner, newDot } = await openSharedScore(openDevice);

    await expect(newDot).toBeVisible();
    await openScore(member, 'Shenandoah');
    await waitForScore(member);
    await pressButton(member, 'Back');
    await expect(getScoreCard(member, 'Shenandoah')).toContainText('Today');
    await expect(newDot).toBeHidden();

    await chooseScoreAction(owner, 'Shenandoah', 'Rename');
    await submitPrompt(owner, 'Across the Wide Missouri', 'Rename');
    await expectScoreTitles(member, ['Across the Wide Missouri']);
    await expect(newDot).toBeVisible();
});

test('library: search finds a shared score and says where it is', async ({ openDevice }) => {
    const { member } = await openSharedScore(openDevice);

    await member.getByRole('searchbox').fill('shenan');
    await expect(getScoreCard(member, 'Shenandoah')).toContainText('Shared with me');
});

test('library: the share sheet shows where a score is shared', async ({ openDevice }) => {
    const { owner } = await openSharedScore(openDevice);

    await chooseScoreAction(owner, 'Shenandoah', 'Share');
    await expect(owner.getByRole('switch', { name: 'Chamber choir' })).toBeChecked();
});

test('library: deleting a shared score names who loses it', async ({ openDevice }) => {
    const { member, owner } = await openSharedScore(openDevice);

    await chooseScoreAction(owner, 'Shenandoah', 'Delete');
    await expect(owner.getByRole('alertdialog')).toContainText('Chamber choir (Soprano)');
    await pressButton(owner, 'Delete for everyone');
    await expect(member.getByText('Nothing shared yet')).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { DEMO_SCORES } from '../dev/demo/scores';
import {
    answerDialog,
    chooseSheetAction,
    dragSetlistItem,
    expectPerformedItem,
    expectRunningOrder,
    getCurrentItem,
    getProgrammeCards,
    openSetlist,
    pickScores,
    swipeItem,
    waitForSheetsToClose,
} from './support/ensemble';
import { pullRecords, pushSetlist, pushWorkspace, uploadScore } from './support/ensembleRecords';
import { expect, test } from './support/fixtures';
import { openScore } from './support/library';
import { openTab } from './support/navigation';
import { createUser } from './support/users';
import { getButton, getSystems } from './support/viewer';

const { amazingGrace, furElise, minuetInG } = DEMO_SCORES;

function getScrollOffset(page) {
    return getCurrentItem(page)
        .getByTestId('score-view')
        .evaluate((view) => view.scrollTop);
}

test('acceptance 9: a setlist reordered by drag is performed in the new order, by swiping', async ({ openDevice }) => {
    const user = await createUser();
    await Promise.all([amazingGrace, furElise, minuetInG].map((score) => uploadScore(user, score)));
    const page = await openDevice(user, { hasTouch: true });

    await openTab(page, 'Setlists');
    await getButton(page, 'Create a setlist').click();
    await page.getByRole('textbox', { name: 'Setlist name' }).fill('Spring recital');
    await getButton(page, 'Create').click();
    await getButton(page, 'Add scores').click();
    await pickScores(page, ['Minuet in G', 'Amazing Grace', 'Für Elise']);
    await waitForSheetsToClose(page);
    await expectRunningOrder(page, ['Minuet in G', 'Amazing Grace', 'Für Elise']);
    await expect(page.getByText('All 3 scores are on this device')).toBeVisible();

    await dragSetlistItem(page, 2, 0);
    await expectRunningOrder(page, ['Für Elise', 'Minuet in G', 'Amazing Grace']);

    await getButton(page, 'Perform').click();
    await expectPerformedItem(page, 'Für Elise', '1 of 3');
    await expect(page.getByTestId('adjacent-item').getByTestId('staff-lines').first()).toBeAttached();
    await swipeItem(page, 'next');
    await expectPerformedItem(page, 'Minuet in G', '2 of 3');
    await expect(getSystems(page).first()).toHaveAccessibleName(/^Measures 1 to/);
    await swipeItem(page, 'next');
    await expectPerformedItem(page, 'Amazing Grace', '3 of 3');
    await expect(getSystems(page).first()).toHaveAccessibleName(/^Measures 0 to/);
    await swipeItem(page, 'previous');
    await expectPerformedItem(page, 'Minuet in G', '2 of 3');
});

test('offline, pedals and edge taps go through a score, past a missing one and on to the next', async ({
    openDevice,
}) => {
    const user = await createUser();
    const scores = [await uploadScore(user, minuetInG), { id: randomUUID() }, await uploadScore(user, furElise)];
    await pushSetlist(
        user,
        scores.map(({ id }) => ({ scoreId: id })),
    );
    const page = await openDevice(user);
    await openSetlist(page);
    await expect(page.getByText('2 of 3 scores on this device. One is missing.')).toBeVisible();
    await page.context().setOffline(true);

    await getProgrammeCards(page).last().click();
    await chooseSheetAction(page, 'Note, starting measure and key');
    await page.getByRole('textbox', { name: 'Note' }).fill('From the second half');
    await page.getByRole('textbox', { name: 'Starting measure' }).fill('99');
    await getButton(page, 'Save').click();
    await expect(page.getByText(/^Enter a measure from 0 to \d+\.$/)).toBeVisible();
    await page.getByRole('textbox', { name: 'Starting measure' }).fill('12');
    await page.getByRole('switch', { name: 'Transpose for this setlist' }).click();
    await getButton(page, 'Increase transposition').click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Perform').click();
    await expect(getSystems(page).first()).toBeInViewport();
    await page.keyboard.press('PageDown');
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(400);
    await page.mouse.click(20, 400);
    await expect(page.getByRole('img', { name: /^Measures 1 to/ })).toBeInViewport({ ratio: 0.95 });
    await page.mouse.click(370, 400);
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(400);
    await expectPerformedItem(page, 'Minuet in G', '1 of 3');

    // Each attempt turns one page, and the item changes only after the last.
    await expect(async () => {
        await page.keyboard.press('Space');
        expect(await getButton(page, 'Skip').isVisible()).toBe(true);
    }).toPass();
    await getButton(page, 'Skip').click();
    await expectPerformedItem(page, 'Für Elise', '3 of 3');
    await expect(getCurrentItem(page).getByText('From m. 12 · Up 1 semitone · From the second half')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Measures (9|10|11|12) to (1[2-9])/ })).toBeInViewport();
    expect(await getScrollOffset(page)).toBeGreaterThan(200);
});

test('a performance auto-scrolls without the practice loop, and the pedal leads on to the next item', async ({
    openDevice,
}) => {
    const user = await createUser();
    const scores = [await uploadScore(user, minuetInG), await uploadScore(user, furElise)];
    await pushSetlist(
        user,
        scores.map(({ id }) => ({ scoreId: id })),
    );
    const page = await openDevice(user);
    await openScore(page, 'Minuet in G');
    await getButton(page, 'Loop').click();
    await expect(getButton(page, 'Play loop')).toBeVisible();
    await getButton(page, 'Back').click();
    await openSetlist(page);
    await getButton(page, 'Perform').click();
    await expect(getSystems(page).first()).toBeInViewport();
    await page.clock.install();

    await getButton(page, 'Auto-scroll').click();
    await expect(getButton(page, 'Resume')).toBeVisible();
    await page.keyboard.press('PageDown');
    await expect(getButton(page, 'Pause')).toBeVisible();
    await page.clock.fastForward('00:20');
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
    await page.clock.fastForward('10:00');
    await expect(getButton(page, 'Resume')).toBeVisible();

    // The first attempts may turn to the last page.
    await expect(async () => {
        await page.keyboard.press('PageDown');
        await expect(getButton(page, '2 of 2, running order')).toBeVisible({ timeout: 5000 });
    }).toPass();
    await expectPerformedItem(page, 'Für Elise', '2 of 2');
    await expect(getButton(page, 'Resume')).toBeVisible();
});

test('adding to a workspace setlist offers to share, and stops at 100 scores', async ({ openDevice }) => {
    const user = await createUser();
    const [sharedScore, ownScore] = [await uploadScore(user, minuetInG), await uploadScore(user, furElise)];
    const workspaceId = await pushWorkspace(user, { scores: [sharedScore] });
    await pushSetlist(user, Array(99).fill({ scoreId: sharedScore.id }), { workspaceId });
    const page = await openDevice(user);
    await openSetlist(page);

    await getButton(page, 'Add scores').click();
    await getButton(page, 'Select all').click();
    await expect(page.getByText('A setlist holds up to 100 scores. Untick 1.')).toBeVisible();
    await expect(getButton(page, 'Add 2 scores')).toBeDisabled();
    await pickScores(page, ['Minuet in G']);
    await answerDialog(page, 'Share');

    await expect(page.getByText('All 100 scores are on this device')).toBeVisible();
    await expect
        .poll(() => pullRecords(user, 'shareLink'))
        .toContainEqual(expect.objectContaining({ scoreId: ownScore.id }));
    await expect(pushSetlist(user, Array(101).fill({ scoreId: ownScore.id }))).rejects.toThrow('invalid_record');

    await getButton(page, 'Setlist options').click();
    await chooseSheetAction(page, 'Duplicate');
    await expect(page.getByRole('heading', { name: 'Spring recital copy' })).toBeVisible();
});

test('the readiness line reports files that are not on the device, and fetches them on reconnecting', async ({
    openDevice,
}) => {
    const user = await createUser();
    const page = await openDevice(user);
    await page.route('**/blobs/**', (route) => route.abort());
    await pushSetlist(user, [{ scoreId: (await uploadScore(user, minuetInG)).id, startMeasure: 3 }]);
    await openSetlist(page);
    await expect(page.getByText('0 of 1 score on this device. Can’t reach the server.')).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText('Connect to fetch the rest.')).toBeVisible();

    await page.unroute('**/blobs/**');
    await page.context().setOffline(false);
    await expect(page.getByText('The score is on this device')).toBeVisible();
    await expect(getProgrammeCards(page)).toContainText('From m. 3');
});

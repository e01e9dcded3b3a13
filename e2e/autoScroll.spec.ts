import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
    createStudy,
    FAST_POLLING,
    getCurrentMeasure,
    getPosition,
    importAndOpen,
    pullRecord,
    recordTwoLoopTurns,
} from './support/practice';
import { createUser } from './support/users';
import { getButton, getScrollOffset, rotateDevice, swipeScore, tapPoint } from './support/viewer';

const TOP_BAR_HEIGHT_PX = 56;

async function isSystemAtOneThird(page: Page) {
    const panel = await page.getByRole('region', { name: 'Auto-scroll' }).boundingBox();
    const thirdY = TOP_BAR_HEIGHT_PX + (panel.y - TOP_BAR_HEIGHT_PX) / 3;
    return page.getByTestId(/^measure-highlight/).evaluateAll(
        (highlights, y) =>
            highlights
                // The highlight can move to the next system between the query and this call.
                .filter((highlight) => highlight.isConnected)
                .map((highlight) => highlight.parentElement.getBoundingClientRect())
                .some((system) => system.top <= y && y <= system.bottom),
        thirdY,
    );
}

async function startAutoScroll(page: Page) {
    await importAndOpen(page, createStudy(200, 240));
    await getButton(page, 'Scroll').click();
    await expect.poll(() => getScrollOffset(page), FAST_POLLING).toBeGreaterThan(50);
}

async function pauseByTapping(page: Page) {
    await tapPoint(page, { x: 200, y: 400 });
    await expect(getButton(page, 'Resume')).toBeVisible();
}

test('acceptance 11: measures that were nudged slower scroll more slowly on the next run', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await importAndOpen(page, createStudy(60, 240));
    const writtenSeconds = 0.5;
    // A controlled clock makes the distance covered exact, however busy the machine is.
    const now = Date.now();
    await page.clock.install({ time: now - 60_000 });
    await page.clock.pauseAt(now);
    const scrollFor = (seconds: number) => page.clock.fastForward(seconds * 1000);
    const press = (name: string) => getButton(page, name).dispatchEvent('click');

    await press('Scroll');
    await expect(page.getByText('Written tempo')).toBeVisible();
    for (let nudgeCount = 0; nudgeCount < 8; nudgeCount++) {
        await press('Slower');
        await scrollFor(1.7);
    }
    await expect.poll(() => getCurrentMeasure(page)).toBeGreaterThan(16);
    await press('Show more controls');
    await press('Back to start');
    await expect(page.getByText('Your pace')).toBeVisible();

    // The written tempo would reach measure 17.
    await scrollFor(16 * writtenSeconds);
    await expect(getPosition(page)).toHaveText('Measure 14');

    await page.clock.resume();
    const listLearned = async () => (await pullRecord(user, 'practiceState'))?.learnedSecPerMeasure ?? [];
    const listSlowerFlags = async () => (await listLearned()).slice(0, 16).map((seconds) => seconds > writtenSeconds);
    await expect.poll(listSlowerFlags).toEqual(Array(16).fill(true));
    await getButton(page, 'Reset learned pace').click();
    await expect.poll(listLearned).toEqual([]);
});

test('auto-scroll keeps the current measure at one third of the height', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await startAutoScroll(page);
    await expect.poll(() => isSystemAtOneThird(page), FAST_POLLING).toBe(true);
});

test('a drag corrects the position, which then survives a rotation', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await startAutoScroll(page);
    await pauseByTapping(page);

    const pausedMeasure = await getCurrentMeasure(page);
    await swipeScore(page, 300);
    await expect.poll(() => getCurrentMeasure(page)).toBeGreaterThan(pausedMeasure + 2);
    const draggedMeasure = await getCurrentMeasure(page);
    await rotateDevice(page);
    await expect(getPosition(page)).toHaveText(`Measure ${draggedMeasure}`);
});

test('a loop works with auto-scroll alone', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await startAutoScroll(page);
    await pauseByTapping(page);
    const measure = await getCurrentMeasure(page);

    await getButton(page, 'Show more controls').click();
    await getButton(page, 'Loop this measure').click();
    await getButton(page, 'Show fewer controls').click();
    await getButton(page, 'Close Auto-scroll').click();
    await getButton(page, 'Loop').click();
    await getButton(page, 'Increase loop end').click();
    await getButton(page, 'Auto-scroll loop').click();
    expect(new Set(await recordTwoLoopTurns(page))).toEqual(new Set([measure, measure + 1]));
    await expect.poll(() => isSystemAtOneThird(page), FAST_POLLING).toBe(true);
});

import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';
import {
    dragThrough,
    expectNear,
    finishAnnotating,
    getButton,
    getCenter,
    getMarks,
    getScrollOffset,
    getSystems,
    locateMeasure,
    moveFingers,
    selectTool,
    tapMark,
    tapPoint,
    waitForSheetToClose,
    waitUntilStable,
} from './support/viewer';
import { importStudy, locateStudyNote, STUDY } from './support/viewerScore';

async function drawStroke(page: Page) {
    await selectTool(page, 'Pen');
    const note = await locateStudyNote(page, 4, 0);
    await moveFingers(page, [{ from: { x: note.x, y: note.y + 50 }, to: { x: note.x + 80, y: note.y + 50 } }]);
    await expect(getMarks(page, 'stroke')).toHaveCount(1);
    return getMarks(page, 'stroke');
}

async function highlightAcrossSystems(page: Page) {
    await selectTool(page, 'Highlight');
    await dragThrough(page, [await locateStudyNote(page, 2, 1), await locateStudyNote(page, 4, 1)], 6);
    return getMarks(page, 'highlight');
}

test('a tap between notes highlights the measure', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    await selectTool(page, 'Highlight');
    const { left, right, top } = await locateMeasure(page, STUDY, 1);
    await tapPoint(page, { x: right - 6, y: top + 27 });
    const box = await waitUntilStable(getMarks(page, 'highlight'));
    expectNear(box.x, left);
    expectNear(box.x + box.width, right);
});

test('a dragged highlight continues across a system break', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await expect(await highlightAcrossSystems(page)).toHaveCount(2);
});

test('the pen takes a width and a picked colour', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);

    await selectTool(page, 'Pen');
    await page.getByRole('radio', { name: 'Bold' }).click();
    await page.getByRole('radio', { name: 'Other colour' }).click();
    await page.getByRole('slider', { name: 'Hue' }).click();
    await getButton(page, 'Use this colour').click();
    await waitForSheetToClose(page);
    await expect(page.getByRole('radio', { name: 'Other colour' })).toBeChecked();
    await expect(await drawStroke(page)).toHaveAttribute('stroke-width', '125');
});

test('the stroke in progress changes nothing in any system', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { viewport: { width: 844, height: 390 } });
    await importStudy(page);
    await selectTool(page, 'Pen');

    const [start, end] = [await locateStudyNote(page, 2, 0), await locateStudyNote(page, 4, 1)];
    const systemMarkup = await getSystems(page).first().innerHTML();
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 12 });
    await expect(page.getByTestId('live-stroke')).toHaveAttribute('d', /Q/);
    expect(await getSystems(page).first().innerHTML()).toBe(systemMarkup);
    await page.mouse.up();
    await expect(getMarks(page, 'stroke')).toHaveCount(1);
});

test('one sweep of the eraser is one undo step', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);
    const highlights = await highlightAcrossSystems(page);
    const strokes = await drawStroke(page);

    await selectTool(page, 'Erase');
    await dragThrough(page, [await getCenter(strokes), await getCenter(highlights.last())], 4);
    await expect(strokes).toHaveCount(0);
    await expect(highlights).toHaveCount(0);
    await getButton(page, 'Undo').click();
    await expect(strokes).toHaveCount(1);
    await expect(highlights).toHaveCount(2);
});

test('two fingers scroll and draw nothing', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);

    await selectTool(page, 'Pen');
    await moveFingers(
        page,
        [150, 240].map((x) => ({ from: { x, y: 500 }, to: { x, y: 380 } })),
    );
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(80);
    await expect(getMarks(page, 'stroke')).toHaveCount(0);
});

test('a mark that is deleted while reading is restored from the toast', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);
    const strokes = await drawStroke(page);

    await finishAnnotating(page);
    await tapMark(strokes);
    await getButton(page, 'Delete mark').click();
    await expect(strokes).toHaveCount(0);
    await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
    await expect(strokes).toHaveCount(1);
});

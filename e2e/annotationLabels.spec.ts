import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';
import {
    addText,
    dragThrough,
    expectNear,
    finishAnnotating,
    getButton,
    getCenter,
    getMarks,
    goToMeasure,
    locateMeasure,
    rotateDevice,
    selectAudience,
    selectTool,
    showOnlyPart,
    tapMark,
    tapPoint,
    waitForSheetToClose,
    waitUntilStable,
} from './support/viewer';
import { importStudy, locateStudyNote, STUDY } from './support/viewerScore';

async function addDownBow(page: Page) {
    await selectTool(page, 'Symbol');
    await getButton(page, 'All symbols').click();
    await getButton(page, 'Down bow').click();
    await waitForSheetToClose(page);
    await tapPoint(page, await locateStudyNote(page, 1, 0));
}

async function addSelectedText(page: Page) {
    await addText(page, await locateStudyNote(page, 4, 0), 'breathe');
    await getButton(page, 'Select marks').click();
    await tapMark(getMarks(page, 'text'));
    return getMarks(page, 'text');
}

/** True if the top and bottom edge of the element are both on the screen and under nothing else. */
function isUncovered(locator: Locator) {
    return locator.evaluate((element) => {
        const { left, width, top, bottom } = element.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) => document.elementFromPoint(left + width / 2, y) === element);
    });
}

async function openLayers(page: Page) {
    await getButton(page, 'View options').click();
    await getButton(page, 'Marks and layers').click();
}

test('text is edited in place', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await addText(page, await locateStudyNote(page, 4, 0), 'breathe');

    await tapMark(getMarks(page, 'text'));
    await page.getByRole('textbox', { name: 'Mark text' }).fill('no breath');
    await getButton(page, 'Save').click();
    await expect(getMarks(page, 'text')).toHaveText(['no breath']);
});

for (const measure of [13, 22]) {
    test(`text being typed at measure ${measure} stays in view after a rotation`, async ({ openDevice }) => {
        const page = await openDevice(await createUser());
        await importStudy(page);
        await goToMeasure(page, '13');
        await selectTool(page, 'Text');
        await tapPoint(page, await locateStudyNote(page, measure, 0));
        const field = page.getByRole('textbox', { name: 'Mark text' });
        await field.fill('breathe');

        for (let rotationCount = 0; rotationCount < 2; rotationCount++) {
            await rotateDevice(page);
            await waitUntilStable(field);
            await expect.poll(() => isUncovered(field)).toBe(true);
        }
        await expect(field).toHaveValue('breathe');
    });
}

test('text that is set to all parts shows on another part', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await addText(page, await locateStudyNote(page, 4, 0), 'breathe');

    await tapMark(getMarks(page, 'text'));
    await page.getByRole('checkbox', { name: 'Show on all parts' }).click();
    await getButton(page, 'Save').click();
    await finishAnnotating(page);
    await showOnlyPart(page, 'Cello');
    await expect(getMarks(page, 'text')).toHaveText(['breathe']);
});

test('moving a mark to another note can be undone and redone', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    const text = await addSelectedText(page);
    const [from, to] = [await locateStudyNote(page, 4, 0), await locateStudyNote(page, 4, 1)];
    const center = await getCenter(text);

    await dragThrough(page, [center, { x: center.x + to.x - from.x, y: center.y }], 10);
    expectNear((await waitUntilStable(text)).x, to.x);
    await getButton(page, 'Undo').click();
    expectNear((await waitUntilStable(text)).x, from.x);
    await getButton(page, 'Redo').click();
    expectNear((await waitUntilStable(text)).x, to.x);
});

test('recolouring a mark can be undone', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    const text = await addSelectedText(page);

    await page.getByRole('radio', { name: 'Green' }).click();
    await expect(text).toHaveAttribute('fill', '#2E7D32');
    await getButton(page, 'Undo').click();
    await expect(text).toHaveAttribute('fill', '#1565C0');
});

test('the fingering keypad advances through a chord', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    const texts = getMarks(page, 'text');

    await selectTool(page, 'Fingering');
    await tapPoint(page, await locateStudyNote(page, 2, 1));
    for (const finger of ['2', '1', '3']) {
        await getButton(page, `Finger ${finger}`).click();
    }
    const { notes } = await locateMeasure(page, STUDY, 2);
    const centers = await Promise.all(['2', '1', '3'].map((finger) => getCenter(texts.filter({ hasText: finger }))));
    centers.forEach((center, index) => expectNear(center.x, notes[index + 1].x));
    expect(centers[2].y).toBeLessThan(centers[1].y);
});

test('a symbol from the palette goes on its note and becomes the most recent', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    await addDownBow(page);
    expectNear((await getCenter(getMarks(page, 'glyph'))).x, (await locateStudyNote(page, 1, 0)).x);
    await expect(page.getByRole('radiogroup', { name: 'Symbol' }).getByRole('radio').first()).toHaveAccessibleName(
        'Down bow',
    );
});

test('without a workspace, Shared says what it needs', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await selectTool(page, 'Text');

    await selectAudience(page, 'Shared');
    await expect(page.getByRole('alertdialog', { name: 'Share the score first' })).toBeVisible();
    await getButton(page, 'Not now').click();
    await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('the layers sheet hides my marks', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await addText(page, await locateStudyNote(page, 4, 0), 'breathe');
    await finishAnnotating(page);

    await openLayers(page);
    await page.getByRole('switch', { name: 'My marks' }).click();
    await expect(getMarks(page, 'text')).toHaveCount(0);
});

test('the layers sheet counts a mark on a hidden part and goes to it', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await addDownBow(page);
    await finishAnnotating(page);
    await showOnlyPart(page, 'Cello');

    await openLayers(page);
    await expect(page.getByText(/^1 mark on (a )?hidden part/)).toBeVisible();
    await page.getByRole('button', { name: /Down bow\s*Measure 1 · Flute\s*You · Private/ }).click();
    await expect(getMarks(page, 'glyph')).toBeInViewport();
});

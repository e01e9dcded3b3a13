import { expect, test } from './support/fixtures';
import { createUser } from './support/users';
import {
    closeSheet,
    finishAnnotating,
    getButton,
    getMarks,
    getScrollOffset,
    getSystems,
    getTopSystemName,
    goToMeasure,
    locateMeasure,
    moveFingers,
    rotateDevice,
    showOnlyPart,
    swipeScore,
    tapPoint,
    waitForSheetToClose,
    waitUntilStable,
} from './support/viewer';
import { importStudy, locateStudyNote, openStudy, STUDY } from './support/viewerScore';

async function getTopMeasures(page) {
    const [first, last = first] = (await getTopSystemName(page)).match(/\d+/g).map(Number);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function getSystemHeight(page) {
    return (await waitUntilStable(getSystems(page).nth(1))).height;
}

async function reopenStudy(page) {
    await page.reload();
    await openStudy(page);
}

test('acceptance 3: a text mark stays above measure 12 when rotating changes the line breaks', async ({
    openDevice,
}) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await goToMeasure(page, '12');
    await tapPoint(page, await locateStudyNote(page, 12, 0));
    await page.getByRole('menu', { name: 'Measure 12' }).getByRole('button', { name: 'Text' }).click();
    await page.getByRole('textbox', { name: 'Mark text' }).fill('breathe');
    await page.keyboard.press('Enter');
    await finishAnnotating(page);

    async function expectMarkAboveMeasure() {
        const mark = await waitUntilStable(getMarks(page, 'text').filter({ hasText: 'breathe' }));
        const { notes, top, staffSpacePx } = await locateMeasure(page, STUDY, 12);
        expect(Math.abs(mark.x - notes[0].x)).toBeLessThan(staffSpacePx / 2);
        expect(mark.y + mark.height / 2).toBeLessThan(top);
        expect(mark.y).toBeGreaterThan(top - 6 * staffSpacePx);
        await expect(getMarks(page, 'text')).toBeInViewport();
    }

    await expectMarkAboveMeasure();
    const portraitSystemName = await getTopSystemName(page);
    await rotateDevice(page);
    expect(await getTopSystemName(page)).not.toBe(portraitSystemName);
    await expectMarkAboveMeasure();
});

test('an unknown measure is refused with the range of the score', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    await page.getByRole('button', { name: /Go to a measure$/ }).click();
    await page.getByRole('textbox').fill('99');
    await getButton(page, 'Go').click();
    await expect(page.getByText('This score runs from 1 to 60.')).toBeVisible();
});

test('goes to a rehearsal mark', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    await page.getByRole('button', { name: /Go to a measure$/ }).click();
    await getButton(page, 'Rehearsal mark B, measure 33').click();
    await waitForSheetToClose(page);
    expect(await getTopMeasures(page)).toContain(33);
});

test('the position survives rotating twice', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await goToMeasure(page, '33');

    for (let count = 0; count < 2; count++) {
        await rotateDevice(page);
        expect(await getTopMeasures(page)).toContain(33);
    }
});

test('the scrubber goes back to the start', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await goToMeasure(page, '33');

    await page.getByRole('slider').click({ position: { x: 2, y: 22 } });
    await expect.poll(() => getTopMeasures(page)).toContain(1);
});

test('a pedal turns one screen and back', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    await page.keyboard.press('PageDown');
    await expect.poll(() => getTopMeasures(page)).not.toContain(1);
    await page.keyboard.press('ArrowLeft');
    await expect.poll(() => getTopMeasures(page)).toContain(1);
});

test('the bars hide on a swipe and return on a tap between the systems, without moving the music', async ({
    openDevice,
}) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);

    await swipeScore(page, 200);
    await expect(getButton(page, 'Annotate')).toBeHidden();
    const system = await waitUntilStable(getSystems(page).nth(3));
    const offset = await getScrollOffset(page);
    await expect(async () => {
        await tapPoint(page, { x: 200, y: system.y });
        await expect(getButton(page, 'Annotate')).toBeVisible({ timeout: 2000 });
    }).toPass();
    expect(await getScrollOffset(page)).toBe(offset);
});

test('shows and remembers one part of a score', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    const fullScoreHeight = await getSystemHeight(page);

    await showOnlyPart(page, 'Flute');
    await reopenStudy(page);
    await expect(getButton(page, 'Parts: Flute')).toBeVisible();
    expect(await getSystemHeight(page)).toBeLessThan(fullScoreHeight * 0.7);
});

test('ticking every part shows the full score', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    await showOnlyPart(page, 'Flute');

    await getButton(page, 'Parts: Flute').click();
    await page.getByRole('checkbox', { name: 'Cello' }).click();
    await closeSheet(page);
    await expect(getButton(page, 'Parts: Full score')).toBeVisible();
});

test('a pinch changes the staff size, which is remembered', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);
    const defaultHeight = await getSystemHeight(page);

    await moveFingers(page, [
        { from: { x: 145, y: 400 }, to: { x: 85, y: 400 } },
        { from: { x: 245, y: 400 }, to: { x: 305, y: 400 } },
    ]);
    await expect.poll(() => getSystemHeight(page)).toBeGreaterThan(defaultHeight * 1.2);
    const enlargedHeight = await getSystemHeight(page);
    await reopenStudy(page);
    expect(await getSystemHeight(page)).toBe(enlargedHeight);
});

test('a B♭ instrument changes the notation, and is remembered', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    const concertDrawing = await getSystems(page).first().innerHTML();
    await getButton(page, 'View options').click();
    await page.getByRole('radio', { name: 'B♭' }).click();
    await closeSheet(page);
    const transposedDrawing = await getSystems(page).first().innerHTML();
    expect(transposedDrawing).not.toBe(concertDrawing);
    await reopenStudy(page);
    expect(await getSystems(page).first().innerHTML()).toBe(transposedDrawing);
});

test('a screen reader meets the top bar, the music and the toolbar in that order', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    expect(await page.locator('body').ariaSnapshot()).toMatch(/button "Back".*img "Measures? 1.*button "Annotate"/s);
});

import { expect, test } from './support/fixtures';
import { createUser } from './support/users';
import {
    addText,
    createCircle,
    dragThrough,
    finishAnnotating,
    getButton,
    getCenter,
    getMarks,
    getScrollOffset,
    getSystems,
    locateMeasure,
    moveFingers,
    rotateDevice,
    selectAudience,
    selectTool,
    showOnlyPart,
    tapMark,
    tapPoint,
    waitForSheetToClose,
    waitUntilStable,
} from './support/viewer';
import { importStudy, locateStudyNote, openStudy, STUDY } from './support/viewerScore';

const HALF_STAFF_SPACE_PX = 3.6;

function expectNear(actual: number, expected: number) {
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(HALF_STAFF_SPACE_PX);
}

test('acceptance 5: a highlight added offline reaches a second device after reconnecting', async ({ openDevice }) => {
    const user = await createUser();
    const [phone, tablet] = await Promise.all([openDevice(user), openDevice(user)]);
    await importStudy(phone);
    await getButton(phone, 'Back').click();
    await openStudy(tablet);

    await phone.context().setOffline(true);
    await openStudy(phone);
    await tapPoint(phone, await locateStudyNote(phone, 2, 1));
    await phone.getByRole('menu').getByRole('button', { name: 'Highlight' }).click();
    await expect(getMarks(phone, 'highlight')).toHaveCount(1);
    await expect(getMarks(tablet, 'highlight')).toHaveCount(0);

    await phone.context().setOffline(false);
    await expect(getMarks(tablet, 'highlight')).toHaveCount(1, { timeout: 30_000 });
    const [center, note] = [await getCenter(getMarks(tablet, 'highlight')), await locateStudyNote(tablet, 2, 1)];
    expectNear(center.x, note.x);
    expectNear(center.y, note.y);
});

test('a circle and a stroke over three measures stay on their notes after rotating and on another device', async ({
    openDevice,
}) => {
    const user = await createUser();
    const [phone, tablet] = await Promise.all([
        openDevice(user, { viewport: { width: 844, height: 390 } }),
        openDevice(user, { viewport: { width: 1180, height: 820 } }),
    ]);
    await importStudy(phone);
    await selectTool(phone, 'Pen');
    await phone.getByRole('radio', { name: 'Blue' }).click();
    await dragThrough(phone, createCircle(await locateStudyNote(phone, 1, 1), 13));
    await phone.getByRole('radio', { name: 'Red', exact: true }).click();

    await test.step('the stroke in progress changes nothing in any system', async () => {
        const [start, end] = [await locateStudyNote(phone, 2, 0), await locateStudyNote(phone, 4, 1)];
        const systemMarkup = await getSystems(phone).first().innerHTML();
        await phone.mouse.move(start.x, start.y);
        await phone.mouse.down();
        await phone.mouse.move(end.x, end.y, { steps: 12 });
        await expect(phone.getByTestId('live-stroke')).toHaveAttribute('d', /Q/);
        expect(await getSystems(phone).first().innerHTML()).toBe(systemMarkup);
        await phone.mouse.up();
        await expect(getMarks(phone, 'stroke')).toHaveCount(2);
    });

    async function expectStrokesOnNotes(page) {
        const circle = getMarks(page, 'stroke').and(page.locator('[stroke="#1565C0"]'));
        const pieces = getMarks(page, 'stroke').and(page.locator('[stroke="#D32F2F"]'));
        const [center, circledNote] = [await getCenter(circle), await locateStudyNote(page, 1, 1)];
        expectNear(center.x, circledNote.x);
        expectNear(center.y, circledNote.y);
        const [first, last] = [await waitUntilStable(pieces.first()), await waitUntilStable(pieces.last())];
        expectNear(first.x, (await locateStudyNote(page, 2, 0)).x);
        expectNear(last.x + last.width, (await locateStudyNote(page, 4, 1)).x);
        return pieces.count();
    }

    expect(await expectStrokesOnNotes(phone)).toBe(1);
    await rotateDevice(phone);
    expect(await expectStrokesOnNotes(phone)).toBe(2);
    await openStudy(tablet);
    expect(await expectStrokesOnNotes(tablet)).toBe(1);
});

test('text, symbols and fingerings can be added, changed, undone and found again', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);
    const texts = getMarks(page, 'text');

    await test.step('the note stays under the finger while text makes its system grow', async () => {
        const note = await locateStudyNote(page, 4, 0);
        await addText(page, note, 'Take plenty of time here, and wait for the cello to finish its phrase');
        await expect(texts.nth(1)).toBeVisible();
        expect((await locateStudyNote(page, 4, 0)).y).toBeCloseTo(note.y, -0.5);
    });

    await test.step('text is edited in place and set to all parts', async () => {
        await tapMark(texts.first());
        await page.getByRole('textbox', { name: 'Mark text' }).fill('breathe');
        await page.getByRole('checkbox', { name: 'Show on all parts' }).click();
        await getButton(page, 'Save').click();
        await expect(texts).toHaveText(['breathe']);
    });

    await test.step('a selected mark moves to another note and changes colour, and both are undone and redone', async () => {
        await getButton(page, 'Select marks').click();
        await tapMark(texts);
        const [from, to] = [await locateStudyNote(page, 4, 0), await locateStudyNote(page, 4, 1)];
        const center = await getCenter(texts);
        await dragThrough(page, [center, { x: center.x + to.x - from.x, y: center.y }], 10);
        await page.getByRole('radio', { name: 'Green' }).click();
        await expect(texts).toHaveAttribute('fill', '#2E7D32');
        expectNear((await waitUntilStable(texts)).x, to.x);
        await getButton(page, 'Undo').click();
        await expect(texts).toHaveAttribute('fill', '#1565C0');
        await getButton(page, 'Undo').click();
        expectNear((await waitUntilStable(texts)).x, from.x);
        await getButton(page, 'Redo').click();
        expectNear((await waitUntilStable(texts)).x, to.x);
    });

    await test.step('the keypad advances through a chord', async () => {
        await selectTool(page, 'Fingering');
        await tapPoint(page, await locateStudyNote(page, 2, 1));
        for (const finger of ['2', '1', '3']) {
            await getButton(page, `Finger ${finger}`).click();
        }
        const { notes } = await locateMeasure(page, STUDY, 2);
        const centers = await Promise.all(
            ['2', '1', '3'].map((finger) => getCenter(texts.filter({ hasText: finger }))),
        );
        centers.forEach((center, index) => expectNear(center.x, notes[index + 1].x));
        expect(centers[2].y).toBeLessThan(centers[1].y);
    });

    await test.step('a symbol from the palette becomes the most recent', async () => {
        await selectTool(page, 'Symbol');
        await getButton(page, 'All symbols').click();
        await getButton(page, 'Down bow').click();
        await waitForSheetToClose(page);
        const note = await locateStudyNote(page, 1, 0);
        await tapPoint(page, note);
        expectNear((await getCenter(getMarks(page, 'glyph'))).x, note.x);
        await expect(page.getByRole('radiogroup', { name: 'Symbol' }).getByRole('radio').first()).toHaveAccessibleName(
            'Down bow',
        );
    });

    await test.step('without a workspace, Shared says what it needs', async () => {
        await selectAudience(page, 'Shared');
        await expect(page.getByRole('alertdialog', { name: 'Share the score first' })).toBeVisible();
        await getButton(page, 'Not now').click();
        await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
    });

    await test.step('another part shows only the text, and the layers sheet counts, hides and finds the rest', async () => {
        await finishAnnotating(page);
        await showOnlyPart(page, 'Cello');
        await expect(texts).toHaveText(['breathe']);
        await getButton(page, 'View options').click();
        await getButton(page, 'Marks and layers').click();
        await expect(page.getByText('4 marks on hidden parts')).toBeVisible();
        await page.getByRole('switch', { name: 'My marks' }).click();
        await expect(texts).toHaveCount(0);
        await page.getByRole('button', { name: /Down bow\s*Measure 1 · Flute\s*You · Private/ }).click();
        await expect(getMarks(page, 'glyph')).toBeInViewport();
    });
});

test('highlights, the pen and the eraser', async ({ openDevice }) => {
    const page = await openDevice(await createUser(), { hasTouch: true });
    await importStudy(page);
    const [highlights, strokes] = [getMarks(page, 'highlight'), getMarks(page, 'stroke')];

    await test.step('a tap highlights a measure, and a drag highlights across a system break', async () => {
        await selectTool(page, 'Highlight');
        const { left, right, top } = await locateMeasure(page, STUDY, 1);
        await tapPoint(page, { x: right - 6, y: top + 27 });
        const box = await waitUntilStable(highlights);
        expectNear(box.x, left);
        expectNear(box.x + box.width, right);
        await dragThrough(page, [await locateStudyNote(page, 2, 1), await locateStudyNote(page, 4, 1)], 6);
        await expect(highlights).toHaveCount(3);
    });

    await test.step('the pen takes a width and a picked colour', async () => {
        await selectTool(page, 'Pen');
        await page.getByRole('radio', { name: 'Bold' }).click();
        await page.getByRole('radio', { name: 'Other colour' }).click();
        await page.getByRole('slider', { name: 'Hue' }).click();
        await getButton(page, 'Use this colour').click();
        await waitForSheetToClose(page);
        await expect(page.getByRole('radio', { name: 'Other colour' })).toBeChecked();
        const note = await locateStudyNote(page, 4, 0);
        await moveFingers(page, [{ from: { x: note.x, y: note.y + 50 }, to: { x: note.x + 80, y: note.y + 50 } }]);
        await expect(strokes).toHaveAttribute('stroke-width', '125');
    });

    await test.step('one sweep of the eraser is one undo step', async () => {
        await selectTool(page, 'Erase');
        await dragThrough(page, [await getCenter(strokes), await getCenter(highlights.last())], 4);
        await expect(strokes).toHaveCount(0);
        await expect(highlights).toHaveCount(1);
        await getButton(page, 'Undo').click();
        await expect(strokes).toHaveCount(1);
        await expect(highlights).toHaveCount(3);
    });

    await test.step('two fingers scroll and draw nothing', async () => {
        await selectTool(page, 'Pen');
        await moveFingers(
            page,
            [150, 240].map((x) => ({ from: { x, y: 500 }, to: { x, y: 380 } })),
        );
        await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(80);
        await expect(strokes).toHaveCount(1);
    });

    await test.step('a mark is deleted from the menu while reading, and restored from the toast', async () => {
        await finishAnnotating(page);
        await tapMark(strokes);
        await getButton(page, 'Delete mark').click();
        await expect(strokes).toHaveCount(0);
        await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
        await expect(strokes).toHaveCount(1);
    });
});

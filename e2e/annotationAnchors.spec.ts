import { expect, test } from './support/fixtures';
import { createUser } from './support/users';
import {
    addText,
    createCircle,
    dragThrough,
    expectNear,
    getButton,
    getCenter,
    getMarks,
    rotateDevice,
    selectTool,
    tapPoint,
    waitUntilStable,
} from './support/viewer';
import { importStudy, locateStudyNote, openStudy } from './support/viewerScore';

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
    await dragThrough(phone, [await locateStudyNote(phone, 2, 0), await locateStudyNote(phone, 4, 1)], 12);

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

test('the note stays under the finger while text makes its system grow', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await importStudy(page);

    const note = await locateStudyNote(page, 4, 0);
    await addText(page, note, 'Take plenty of time here, and wait for the cello to finish its phrase');
    await expect(getMarks(page, 'text').nth(1)).toBeVisible();
    expect((await locateStudyNote(page, 4, 0)).y).toBeCloseTo(note.y, -0.5);
});

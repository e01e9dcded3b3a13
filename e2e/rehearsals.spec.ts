import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { DEMO_SCORES } from '../dev/demo/scores';
import { buildMusicXml } from '../dev/demo/scores/builder/buildMusicXml';
import { parseScore } from '../src/notation/musicxml/parseScore';
import { draftAnnotation, draftRehearsal } from '../test/recordDrafts';
import { answerDialog, chooseSheetAction, expectRunningOrder, getProgrammeCards, pickScores } from './support/ensemble';
import { pullRecords, pushRecords, pushSetlist, pushWorkspace, uploadScore } from './support/ensembleRecords';
import { expect, test } from './support/fixtures';
import { chooseScoreAction, createFile, replaceFile } from './support/library';
import { openTab } from './support/navigation';
import { createUser } from './support/users';
import { getButton, getCenter, getMarks, locateMeasure, showOnlyPart } from './support/viewer';

test('acceptance 10: members see a rehearsal with its date, setlist and passages', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    const student = await createUser({ displayName: 'Student', isVerified: true });
    const score = await uploadScore(director, DEMO_SCORES.abideWithMe);
    await pushWorkspace(director, { invites: [student] });
    await pushSetlist(director, [{ scoreId: score.id }]);
    const [directorPage, studentPage] = await Promise.all([
        openDevice(director, { timezoneId: 'Europe/Berlin' }),
        openDevice(student, { timezoneId: 'Europe/London' }),
    ]);

    await openTab(directorPage, 'Rehearsals');
    await getButton(directorPage, 'Plan').click();
    await directorPage.getByLabel('Date', { exact: true }).fill('2080-03-28');
    await directorPage.getByLabel('Time', { exact: true }).fill('19:30');
    await getButton(directorPage, 'Increase duration').click();
    await directorPage.getByRole('switch', { name: 'Repeat weekly' }).click();
    await directorPage.getByLabel('Repeat until').fill('2080-04-04');
    await directorPage.getByRole('textbox', { name: 'Location' }).fill('Parish hall');
    await directorPage.getByRole('button', { name: /^Workspace/ }).click();
    await chooseSheetAction(directorPage, 'Chamber choir');
    await directorPage.getByRole('button', { name: /^Setlist/ }).click();
    await chooseSheetAction(directorPage, 'Spring recital');
    await getButton(directorPage, 'Add passages').click();
    await pickScores(directorPage, ['Abide with Me']);
    await expect(directorPage.getByText('This score has measures 1 to 16.')).toBeVisible();
    await directorPage.getByRole('textbox', { name: 'From measure' }).fill('9');
    await directorPage.getByRole('textbox', { name: 'To measure' }).fill('12');
    await getButton(directorPage, 'Done').click();
    await getButton(directorPage, 'Save').click();
    await answerDialog(directorPage, 'Move');
    await answerDialog(directorPage, 'Share');

    // Daylight saving begins between the two dates.
    await openTab(studentPage, 'Rehearsals');
    const cards = studentPage.getByRole('button', { name: /^Chamber choir, / });
    await expect(cards.first()).toHaveAccessibleName(
        /Thursday, 28 March 2080, 6:30 – 8:15\sPM, Parish hall, Spring recital/,
    );
    await expect(cards.last()).toHaveAccessibleName(/Thursday, 4 April 2080, 6:30 – 8:15\sPM/);
    const download = studentPage.waitForEvent('download');
    await getButton(studentPage, 'Add all to calendar').click();
    const calendar = await text(await (await download).createReadStream());
    expect(calendar.match(/DTSTART.*/g)).toEqual(['DTSTART:20800328T183000Z', 'DTSTART:20800404T173000Z']);

    await cards.first().click();
    await studentPage.getByRole('button', { name: /^Spring recital/ }).click();
    await expectRunningOrder(studentPage, ['Abide with Me']);
    await getButton(studentPage, 'Back').click();
    await expect(getButton(studentPage, 'Edit')).toBeHidden();
    const passage = studentPage.getByRole('button', { name: 'Measures 9–12' });
    await passage.click();
    await showOnlyPart(studentPage, 'Alto');
    await getButton(studentPage, 'Back').click();
    await passage.click();
    await expect(getButton(studentPage, 'Parts: Alto')).toBeVisible();
    await expect.poll(() => pullRecords(student, 'practiceState')).toMatchObject([{ loopStart: 9, loopEnd: 12 }]);
});

function buildStudy(measures: string[]) {
    const parts = [{ name: 'Flute', staves: [{ voices: [measures.join(' | ')] }] }];
    return new TextEncoder().encode(buildMusicXml({ title: 'Study', parts }));
}

test('marks, setlists and rehearsals follow a replaced file with two inserted measures', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    const student = await createUser({ displayName: 'Student', isVerified: true });
    const measures = ['C5', 'D5', 'E5', 'F5', 'G5', 'A5'].map((pitch) => `${pitch}:4 B4 A4 G4`);
    const newEdition = buildStudy([...measures.slice(0, 2), 'D4:1', 'E4:1', ...measures.slice(2)]);
    const score = await uploadScore(director, { bytes: buildStudy(measures) });
    const reference = { scoreId: score.id, scoreVersion: 1 };
    const workspaceId = await pushWorkspace(director, { invites: [student], scores: [score] });
    const setlistId = await pushSetlist(director, [{ ...reference, startMeasure: 3 }], { workspaceId });
    const items = [{ ...reference, id: randomUUID(), startMeasure: 4, endMeasure: 5, note: '' }];
    await pushRecords(director, 'rehearsal', [
        draftRehearsal(director.id, {
            startsAt: '2080-01-04T18:00:00.000Z',
            workspaceId,
            setlistId,
            items,
            location: '',
            notes: '',
        }),
    ]);
    await pullRecords(student, 'membership');
    const anchor = { part: 'P1', measure: 4, noteIndex: 0, staffOffsetY: -2, scoreVersion: 1 };
    await pushRecords(student, 'annotation', [
        draftAnnotation(student.id, {
            scoreId: score.id,
            workspaceId: null,
            anchor,
            type: 'fingering',
            payload: { text: '3' },
        }),
    ]);
    const [directorPage, studentPage] = await Promise.all([openDevice(director), openDevice(student)]);
    await openTab(studentPage, 'Rehearsals');
    await studentPage.getByRole('button', { name: /^Chamber choir, / }).click();
    await expect(getProgrammeCards(studentPage)).toContainText('Measures 4–5');

    await chooseScoreAction(directorPage, 'Study', 'Details');
    await replaceFile(directorPage, createFile('study.musicxml', newEdition));

    await expect(getProgrammeCards(studentPage)).toContainText('Measures 6–7');
    await studentPage.getByRole('button', { name: /^Spring recital/ }).click();
    await studentPage.getByRole('button', { name: 'From m. 5' }).click();
    await chooseSheetAction(studentPage, 'Open to practise');
    const mark = await getCenter(getMarks(studentPage, 'text'));
    const { notes, top } = await locateMeasure(studentPage, parseScore(newEdition), 6);
    expect(Math.abs(mark.x - notes[0].x)).toBeLessThan(8);
    expect(Math.abs(mark.y - top)).toBeLessThan(50);
});

test('an open editor keeps its text when the rehearsal is deleted elsewhere', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    const rehearsal = draftRehearsal(director.id, {
        workspaceId: null,
        setlistId: null,
        location: 'Parish hall',
        notes: '',
        items: [],
    });
    await pushRecords(director, 'rehearsal', [rehearsal]);
    const page = await openDevice(director);
    await openTab(page, 'Rehearsals');
    await page.getByText('Parish hall').click();
    await page.getByRole('button', { name: /^Edit/ }).click();
    await page.getByRole('textbox', { name: 'Notes' }).fill('Bring pencils');

    const deletion = { ...rehearsal, deleted: true };
    await pushRecords(director, 'rehearsal', [deletion]);
    await getButton(page, 'Save as new').click();

    await expect(page.getByText('Planned 1 rehearsal')).toBeVisible();
    await expect
        .poll(async () => (await pullRecords(director, 'rehearsal')).filter((record) => !record?.deleted))
        .toMatchObject([{ location: 'Parish hall', notes: 'Bring pencils' }]);
});

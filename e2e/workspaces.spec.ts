import { DEMO_SCORES } from '../dev/demo/scores';
import { parseScore } from '../src/notation/musicxml/parseScore';
import {
    answerDialog,
    chooseSheetAction,
    expectRunningOrder,
    getProgrammeCards,
    openSetlist,
    openWorkspace,
    submitInvites,
} from './support/ensemble';
import { pullRecords, pushSetlist, pushWorkspace, uploadScore } from './support/ensembleRecords';
import { expect, test } from './support/fixtures';
import { getScoreCard, openFolder, openScore, submitPrompt } from './support/library';
import { openTab } from './support/navigation';
import { createUser } from './support/users';
import {
    addFingering,
    addText,
    finishAnnotating,
    getButton,
    getMarks,
    locateMeasure,
    selectAudience,
    selectTool,
    tapMark,
    waitForScore,
    waitForSheetToClose,
} from './support/viewer';

const MINUET = parseScore(DEMO_SCORES.minuetInG.bytes);

test('acceptance 6: a viewer sees the shared score and fingering, but no private note', async ({ openDevice }) => {
    const teacher = await createUser({ displayName: 'Teacher' });
    const student = await createUser({ displayName: 'Student', isVerified: true });
    await uploadScore(teacher, DEMO_SCORES.minuetInG);
    const [teacherPage, studentPage] = await Promise.all([openDevice(teacher), openDevice(student)]);

    await openTab(teacherPage, 'Workspaces');
    await getButton(teacherPage, 'Create a workspace').click();
    await submitPrompt(teacherPage, 'Chamber choir', 'Create');
    await submitInvites(teacherPage, student.email);
    await expect(teacherPage.getByRole('button', { name: `Student, ${student.email}, Viewer` })).toBeVisible();

    await openTab(teacherPage, 'Library');
    await openScore(teacherPage, 'Minuet in G');
    await getButton(teacherPage, 'Share').click();
    await teacherPage.getByRole('switch', { name: 'Chamber choir' }).click();
    await expect(teacherPage.getByRole('switch', { name: 'Chamber choir' })).toBeChecked();
    await getButton(teacherPage, 'Close').click();
    await waitForSheetToClose(teacherPage);
    await addText(teacherPage, (await locateMeasure(teacherPage, MINUET, 2)).notes[0], 'Rushes here');
    await selectAudience(teacherPage, 'Shared');
    await addFingering(teacherPage, (await locateMeasure(teacherPage, MINUET, 1)).notes[0], '5');
    await finishAnnotating(teacherPage);
    await expect.poll(async () => (await pullRecords(teacher, 'annotation')).length).toBe(2);

    await openWorkspace(studentPage);
    await studentPage.getByRole('button', { name: 'Minuet in G, Christian Petzold, 1 shared mark, New' }).click();
    await expect(getMarks(studentPage, 'text')).toHaveText(['5']);
    await tapMark(getMarks(studentPage, 'text'));
    await expect(studentPage.getByText('Read-only')).toBeVisible();
    await expect(getButton(studentPage, 'Edit mark')).toBeHidden();
    expect(await pullRecords(student, 'annotation')).toMatchObject([{ type: 'fingering' }]);
});

test('a removed member loses the workspace, its setlists and its scores', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    const student = await createUser({ displayName: 'Student', isVerified: true });
    const score = await uploadScore(director, DEMO_SCORES.minuetInG);
    const workspaceId = await pushWorkspace(director, { invites: [student], scores: [score] });
    await pushSetlist(director, [{ scoreId: score.id }], { workspaceId });
    const [directorPage, studentPage] = await Promise.all([openDevice(director), openDevice(student)]);
    await openFolder(studentPage, 'Shared with me');
    await expect(getScoreCard(studentPage, 'Minuet in G')).toBeVisible();
    await openWorkspace(studentPage);

    await openWorkspace(directorPage);
    await directorPage.getByRole('button', { name: 'Student,' }).click();
    await chooseSheetAction(directorPage, 'Remove from workspace');
    await answerDialog(directorPage, 'Remove');

    await expect(studentPage.getByText('This workspace is gone')).toBeVisible();
    await openTab(studentPage, 'Setlists');
    await expect(getButton(studentPage, 'Create a setlist')).toBeVisible();
    await openTab(studentPage, 'Library');
    await expect(getScoreCard(studentPage, 'Minuet in G')).toBeHidden();

    await submitInvites(directorPage, student.email);
    await expect(getScoreCard(studentPage, 'Minuet in G')).toBeVisible();
});

test('an editor demoted while offline keeps the mark privately, and the setlist edit is undone', async ({
    openDevice,
}) => {
    const director = await createUser({ displayName: 'Director' });
    const editor = await createUser({ displayName: 'Accompanist', isVerified: true });
    const scores = [
        await uploadScore(director, DEMO_SCORES.minuetInG),
        await uploadScore(director, DEMO_SCORES.furElise),
    ];
    const workspaceId = await pushWorkspace(director, { invites: [{ ...editor, role: 'editor' }], scores });
    await pushSetlist(
        director,
        scores.map(({ id }) => ({ scoreId: id })),
        { workspaceId },
    );
    const [directorPage, editorPage] = await Promise.all([openDevice(director), openDevice(editor)]);
    await openSetlist(editorPage);
    await expect(editorPage.getByText('All 2 scores are on this device')).toBeVisible();

    await editorPage.context().setOffline(true);
    await getProgrammeCards(editorPage).first().click();
    await chooseSheetAction(editorPage, 'Move down');
    await expectRunningOrder(editorPage, ['Für Elise', 'Minuet in G']);
    await getProgrammeCards(editorPage).last().click();
    await chooseSheetAction(editorPage, 'Open to practise');
    await waitForScore(editorPage);
    await selectTool(editorPage, 'Text');
    await selectAudience(editorPage, 'Shared');
    await addText(editorPage, (await locateMeasure(editorPage, MINUET, 2)).notes[0], 'Lighter');
    await finishAnnotating(editorPage);

    await openWorkspace(directorPage);
    await directorPage.getByRole('button', { name: 'Accompanist,' }).click();
    await chooseSheetAction(directorPage, 'Viewer');
    await expect
        .poll(async () => (await pullRecords(editor, 'membership')).map(({ role }) => role))
        .toContain('viewer');
    await editorPage.context().setOffline(false);

    await expect
        .poll(() => pullRecords(editor, 'annotation'))
        .toMatchObject([{ visibility: 'private', payload: { text: 'Lighter' } }]);
    expect(await pullRecords(director, 'annotation')).toEqual([]);
    await expect(getMarks(editorPage, 'text')).toHaveText(['Lighter']);
    await getButton(editorPage, 'Back').click();
    for (const title of ['Marks kept private', 'A change didn’t sync']) {
        await editorPage.getByRole('alertdialog', { name: title }).getByRole('button', { name: 'OK' }).click();
    }
    await expectRunningOrder(editorPage, ['Minuet in G', 'Für Elise']);
    await expect(getButton(editorPage, 'Add scores')).toBeHidden();
});

test('a member leaves a workspace', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    const tenor = await createUser({ displayName: 'Tenor', isVerified: true });
    await pushWorkspace(director, { invites: [tenor] });
    const [directorPage, tenorPage] = await Promise.all([openDevice(director), openDevice(tenor)]);
    await Promise.all([openWorkspace(directorPage), openWorkspace(tenorPage)]);
    await expect(directorPage.getByText('2 members', { exact: true })).toBeVisible();

    await getButton(tenorPage, 'Workspace options').click();
    await chooseSheetAction(tenorPage, 'Leave workspace');
    await answerDialog(tenorPage, 'Leave');
    await expect(directorPage.getByText('1 member', { exact: true })).toBeVisible();
});

test('a workspace is renamed, within 60 characters', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    await pushWorkspace(director);
    const page = await openDevice(director);
    await openWorkspace(page);

    await getButton(page, 'Workspace options').click();
    await chooseSheetAction(page, 'Rename');
    await submitPrompt(page, 'x'.repeat(61), 'Rename');
    await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
    await submitPrompt(page, 'Festival chorus', 'Rename');
    await expect.poll(() => pullRecords(director, 'workspace')).toMatchObject([{ name: 'Festival chorus' }]);
});

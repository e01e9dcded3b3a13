import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { DEMO_SCORES } from '../../dev/demo/scores';
import { draftRehearsal } from '../../test/recordDrafts';
import {
    answerDialog,
    chooseSheetAction,
    getProgrammeCards,
    openSetlist,
    openWorkspace,
    pickScores,
} from '../support/ensemble';
import {
    pullRecords,
    pushInvites,
    pushRecords,
    pushSetlist,
    pushWorkspace,
    uploadScore,
} from '../support/ensembleRecords';
import { expect, test } from '../support/fixtures';
import { chooseScoreAction, submitPrompt } from '../support/library';
import { openTab } from '../support/navigation';
import { captureScreen } from '../support/screenshots';
import { createEmail, createUser } from '../support/users';
import { getButton, getSystems } from '../support/viewer';

const LONG_NAME = 'St Cecilia Community Festival Chorus and Youth Orchestra';

async function seedEnsemble() {
    const director = await createUser({ displayName: 'Director', isVerified: true });
    const accompanist = await createUser({ displayName: 'Accompanist', isVerified: true });
    const student = await createUser({ displayName: 'Soprano', isVerified: true });
    const scores = await Promise.all(Object.values(DEMO_SCORES).map((score) => uploadScore(director, score)));
    const [first, second, third, fourth] = scores.map(({ id }) => ({ scoreId: id }));
    const invites = [{ ...accompanist, role: 'editor' }, student, { email: createEmail('Tenor') }];
    const workspaceId = await pushWorkspace(director, { invites, scores: scores.slice(0, 4) });
    const chorusId = await pushWorkspace(director, { name: LONG_NAME, invites: [student] });
    await pushInvites(
        director,
        chorusId,
        Array.from({ length: 12 }, () => ({ email: createEmail('Alto') })),
    );
    await Promise.all([pullRecords(accompanist, 'membership'), pullRecords(student, 'membership')]);

    const items = [
        { ...first, startMeasure: 4, note: 'Skip the introduction' },
        { ...second, note: 'Second verse softer', transposeSemitones: -2 },
        third,
        fourth,
    ];
    const setlistId = await pushSetlist(director, items, { workspaceId });
    await pushSetlist(director, [third, { scoreId: randomUUID() }, fourth], {
        name: 'Summer tour, with every encore we know',
        workspaceId: chorusId,
    });
    const passages = [
        { ...first, id: randomUUID(), startMeasure: 9, endMeasure: 14, note: 'Carry the line over the bar' },
        { ...second, id: randomUUID(), startMeasure: null, endMeasure: null, note: '' },
    ];
    const choirFields = { workspaceId, setlistId, location: 'Parish hall', durationMin: 120, notes: 'Bring a pencil.' };
    const rehearsals = [
        [-6, choirFields],
        [1, { ...choirFields, items: passages }],
        [3, { workspaceId: null, setlistId: null, location: 'Room 4', durationMin: 45, notes: '' }],
        [
            40,
            {
                ...choirFields,
                workspaceId: chorusId,
                setlistId: null,
                location: 'The old assembly rooms behind the cathedral close',
            },
        ],
    ].map(([dayOffset, fields]) =>
        draftRehearsal(director.id, {
            ...fields,
            startsAt: setHours(startOfDay(addDays(new Date(), dayOffset)), 19).toISOString(),
        }),
    );
    await pushRecords(director, 'rehearsal', rehearsals);
    return { director, student };
}

const goBack = (page) => getButton(page, 'Back').click();
const closeSheet = (page) => getButton(page, 'Close').click();

test('empty workspaces, setlists and rehearsals', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    await openTab(page, 'Rehearsals');
    await captureScreen(page, 'rehearsals-empty');
    await openTab(page, 'Setlists');
    await captureScreen(page, 'setlists-empty');
    await getButton(page, 'Create a setlist').click();
    await page.getByRole('textbox', { name: 'Setlist name' }).fill('Encores');
    await getButton(page, 'Create').click();
    await captureScreen(page, 'setlist-empty');
    await openTab(page, 'Workspaces');
    await captureScreen(page, 'workspaces-empty');
    await getButton(page, 'Create a workspace').click();
    await submitPrompt(page, '', 'Create');
    await captureScreen(page, 'workspace-new-error');
    await submitPrompt(page, 'Piano studio', 'Create');
    await captureScreen(page, 'workspace-empty');
});

test('workspaces', async ({ openDevice }) => {
    const { director, student } = await seedEnsemble();
    const page = await openDevice(director);
    await chooseScoreAction(page, 'Shenandoah', 'Share');
    await captureScreen(page, 'share-sheet');
    await closeSheet(page);
    await openTab(page, 'Workspaces');
    await captureScreen(page, 'workspaces');
    await openWorkspace(page);
    await captureScreen(page, 'workspace');
    await page.getByRole('button', { name: 'Invited today' }).click();
    await captureScreen(page, 'workspace-member-menu');
    await closeSheet(page);
    await getButton(page, 'Invite').click();
    await page
        .getByRole('textbox', { name: 'Email addresses' })
        .fill('Alto <alto@example.com>, bass@example.com, piano@example');
    await getButton(page, 'Send 2 invites').click();
    await captureScreen(page, 'workspace-invite-error');
    await getButton(page, 'Cancel').click();
    await answerDialog(page, 'Discard');
    await goBack(page);
    await openWorkspace(page, LONG_NAME);
    await captureScreen(page, 'workspace-long');
    await page.getByRole('button', { name: 'See all' }).click();
    await captureScreen(page, 'workspace-members');

    const studentPage = await openDevice(student);
    await openWorkspace(studentPage);
    await captureScreen(studentPage, 'workspace-viewer');
});

test('setlists and performance mode', async ({ openDevice }) => {
    const page = await openDevice((await seedEnsemble()).director);
    await openTab(page, 'Setlists');
    await getButton(page, 'New setlist').click();
    await captureScreen(page, 'setlist-new');
    await closeSheet(page);
    await captureScreen(page, 'setlists');
    await openSetlist(page);
    await expect(page.getByText('All 4 scores are on this device')).toBeVisible();
    await captureScreen(page, 'setlist');
    await getButton(page, 'Add scores').click();
    await page.getByRole('checkbox', { name: 'Amazing Grace' }).click();
    await captureScreen(page, 'setlist-add-scores');
    await pickScores(page, []);
    await captureScreen(page, 'setlist-share-offer');
    await answerDialog(page, 'Share');
    await getProgrammeCards(page).nth(1).click();
    await captureScreen(page, 'setlist-item-menu');
    await chooseSheetAction(page, 'Note');
    await captureScreen(page, 'setlist-item');
    await closeSheet(page);
    await getButton(page, 'Perform').click();
    await expect(getSystems(page).first()).toBeVisible();
    await captureScreen(page, 'performance');
    await getButton(page, 'End performance').click();
    await goBack(page);
    await page.context().setOffline(true);
    await openSetlist(page, 'Summer tour, with every encore we know');
    await captureScreen(page, 'setlist-offline-missing');
    await getProgrammeCards(page).nth(1).click();
    await chooseSheetAction(page, 'Perform from here');
    await captureScreen(page, 'performance-missing');
});

test('rehearsals', async ({ openDevice }) => {
    const page = await openDevice((await seedEnsemble()).director);
    await openTab(page, 'Rehearsals');
    await page.getByRole('button', { name: /^Chamber choir, / }).click();
    await expect(page.getByText('Measures 9–14')).toBeVisible();
    await captureScreen(page, 'rehearsal');
    await getButton(page, 'Edit').click();
    await captureScreen(page, 'rehearsal-edit');
    await getProgrammeCards(page).first().click();
    await captureScreen(page, 'rehearsal-passage');
    await closeSheet(page);
    await getButton(page, 'Cancel').click();
    await goBack(page);
    await page.context().setOffline(true);
    await captureScreen(page, 'rehearsals-offline');
    await page.getByRole('radio', { name: 'Past' }).click();
    await captureScreen(page, 'rehearsals-past');
    await getButton(page, 'Plan').click();
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await captureScreen(page, 'rehearsal-new');
});

import { DEMO_SCORES } from '../../dev/demo/scores';
import { parseScore } from '../../src/notation/musicxml/parseScore';
import { draftAnnotation } from '../../test/recordDrafts';
import { pushRecords, pushWorkspace, uploadScore } from '../support/ensembleRecords';
import { expect, test } from '../support/fixtures';
import { createFile, importScore, openFolder, openScore } from '../support/library';
import { captureScreen } from '../support/screenshots';
import { createUser } from '../support/users';
import {
    closeSheet,
    createCircle,
    dragThrough,
    finishAnnotating,
    getButton,
    getMarks,
    goToMeasure,
    locateMeasure,
    selectAudience,
    selectTool,
    showOnlyPart,
    tapMark,
    tapPoint,
    waitForScore,
    waitForSheetToClose,
} from '../support/viewer';

const { fileName, bytes } = DEMO_SCORES.shenandoah;
const score = parseScore(bytes);

test('viewer', async ({ openDevice }) => {
    const page = await openDevice(await createUser());
    const locateNote = async (measure: number, index: number) =>
        (await locateMeasure(page, score, measure)).notes[index];
    await importScore(page, createFile(fileName, bytes));
    await openScore(page, 'Shenandoah');
    await waitForScore(page);
    await captureScreen(page, 'viewer');

    await getButton(page, 'View options').click();
    await captureScreen(page, 'viewer-options');
    await getButton(page, 'Marks and layers').click();
    await captureScreen(page, 'viewer-layers-empty');
    await closeSheet(page);
    await page.getByRole('button', { name: /^Parts:/ }).click();
    await captureScreen(page, 'viewer-parts');
    await closeSheet(page);
    await page.getByRole('button', { name: /Go to a measure$/ }).click();
    await page.getByRole('textbox').fill('99');
    await getButton(page, 'Go').click();
    await captureScreen(page, 'viewer-go-to');
    await closeSheet(page);

    await goToMeasure(page, '5');
    await tapPoint(page, await locateNote(5, 2));
    await captureScreen(page, 'viewer-tap-menu');
    await getButton(page, 'Text').click();
    await page.getByRole('textbox').fill('warm, not loud');
    await captureScreen(page, 'annotate-text');
    await getButton(page, 'Save').click();

    await selectTool(page, 'Highlight');
    await dragThrough(page, [await locateNote(6, 0), await locateNote(6, 2)], 4);
    await selectTool(page, 'Pen');
    await dragThrough(page, createCircle(await locateNote(7, 0), 14));
    await captureScreen(page, 'annotate-pen');
    await selectTool(page, 'Symbol');
    await tapPoint(page, await locateNote(6, 2));
    await captureScreen(page, 'annotate-symbol');
    await getButton(page, 'All symbols').click();
    await captureScreen(page, 'annotate-symbols');
    await closeSheet(page);
    await selectTool(page, 'Fingering');
    await tapPoint(page, await locateNote(7, 2));
    await getButton(page, 'Finger 3').click();
    await getButton(page, 'Finger 4').click();
    await captureScreen(page, 'annotate-fingering');

    await getButton(page, 'Select marks').click();
    await tapMark(getMarks(page, 'text').first());
    await captureScreen(page, 'annotate-selection');
    await page.getByRole('radio', { name: 'Other colour' }).click();
    await captureScreen(page, 'annotate-colour');
    await closeSheet(page);
    await selectAudience(page, 'Shared');
    await captureScreen(page, 'annotate-needs-workspace');
    await getButton(page, 'Not now').click();
    await getButton(page, 'Marks and layers').click();
    await captureScreen(page, 'viewer-layers');
    await closeSheet(page);
    await finishAnnotating(page);

    await showOnlyPart(page, 'Voice');
    await waitForSheetToClose(page);
    await captureScreen(page, 'viewer-one-part');
});

test('shared marks and unavailable scores', async ({ openDevice }) => {
    const director = await createUser({ displayName: 'Director' });
    const student = await createUser({ displayName: 'Student', isVerified: true });
    const record = await uploadScore(director, DEMO_SCORES.shenandoah);
    const workspaceId = await pushWorkspace(director, { invites: [student], scores: [record] });
    await pushWorkspace(director, { scores: [record], name: 'Thursday evening community singers and friends' });
    const anchor = { part: 'P1', measure: 4, noteIndex: 2, staffOffsetY: -2, scoreVersion: 1 };
    await pushRecords(director, 'annotation', [
        draftAnnotation(director.id, { scoreId: record.id, workspaceId, anchor }),
    ]);

    const directorPage = await openDevice(director);
    await openScore(directorPage, 'Shenandoah');
    await selectTool(directorPage, 'Pen');
    await selectAudience(directorPage, 'Shared');
    await captureScreen(directorPage, 'annotate-choose-workspace');
    await directorPage.getByRole('radio', { name: /^Thursday/ }).click();
    await captureScreen(directorPage, 'annotate-shared');

    const studentPage = await openDevice(student);
    await openFolder(studentPage, 'Shared with me');
    await openScore(studentPage, 'Shenandoah');
    await tapMark(getMarks(studentPage, 'text'));
    await expect(studentPage.getByText('Read-only')).toBeVisible();
    await captureScreen(studentPage, 'viewer-read-only-mark');

    const measures = score.header.measures.map((_, index) => (index === 3 ? null : index + 1));
    const replacement = await uploadScore(director, DEMO_SCORES.shenandoah);
    await pushRecords(director, 'score', [
        { ...record, xmlBlobKey: replacement.xmlBlobKey, version: 2, measureMappings: [{ fromVersion: 1, measures }] },
    ]);
    await expect(getMarks(studentPage, 'text')).toHaveCount(0);
    await getButton(studentPage, 'View options').click();
    await getButton(studentPage, 'Marks and layers').click();
    await captureScreen(studentPage, 'viewer-layers-replaced-file');
    await closeSheet(studentPage);

    await pushRecords(director, 'score', [{ ...record, deleted: true }]);
    await expect(studentPage.getByText('This score is gone')).toBeVisible();
    await captureScreen(studentPage, 'viewer-missing');
});

test('a score whose file is not on the device', async ({ openDevice }) => {
    const user = await createUser();
    const page = await openDevice(user);
    await page.route('**/blobs/**', (route) =>
        route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await uploadScore(user, DEMO_SCORES.shenandoah);
    await openScore(page, 'Shenandoah');
    await expect(page.getByText('This score didn’t open')).toBeVisible();
    await captureScreen(page, 'viewer-error');
    await page.context().setOffline(true);
    await page.unroute('**/blobs/**');
    await expect(page.getByText('Not on this device yet')).toBeVisible();
    await captureScreen(page, 'viewer-offline');
    await page.context().setOffline(false);
    await waitForScore(page);
});

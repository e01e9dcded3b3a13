import { format } from 'date-fns/format';
import { createTestAccount } from '../../../test/createTestAccount';
import { saveScore } from '../../../test/libraryRecords';
import { restoreTimeZone, setTimeZone } from '../../../test/timeZone';
import { receiveWorkspace } from '../../../test/workspaceRecords';
import { updateRecord } from '../../sync/edits';
import { createSetlist } from '../setlists/setlistEdits';
import { findSetlist } from '../setlists/setlistQueries';
import { createWorkspace } from '../workspaces/workspaceEdits';
import { serializeCalendar } from './calendarExport';
import {
    clearUnreadableLinks,
    convertToValues,
    createRehearsals,
    deleteRehearsal,
    updateRehearsal,
} from './rehearsalEdits';
import { listRehearsals, resolvePassages, suggestRehearsalValues } from './rehearsalQueries';
import { rehearsalSchema } from './rehearsalSchema';

let account;

beforeEach(async () => {
    setTimeZone('Europe/Berlin');
    account = await createTestAccount();
});

afterEach(restoreTimeZone);

function planRehearsals(values) {
    const defaults = { ...suggestRehearsalValues(account, new Date()), start: new Date('2027-03-18T19:00') };
    return createRehearsals(account, { ...defaults, ...values });
}

// Daylight saving begins between the second and the third.
const planSeries = () => planRehearsals({ repeatUntil: new Date('2027-04-01T00:00') });

function editRehearsal(rehearsal, changes, scope) {
    const initialValues = convertToValues(rehearsal);
    const values = rehearsalSchema.parse({ ...initialValues, ...changes });
    updateRehearsal(account, rehearsal.id, { initialValues, values, scope });
}

test('moves the following rehearsals by local days and clock time', () => {
    editRehearsal(planSeries()[1], { start: new Date('2027-03-29T18:30') }, 'following');
    expect(listRehearsals(account).map(({ startsAt }) => format(startsAt, 'MM-dd HH:mm'))).toEqual([
        '03-18 19:00',
        '03-29 18:30',
        '04-05 18:30',
    ]);
});

test("keeps each week's own notes when the series changes its location", () => {
    const series = planSeries();
    editRehearsal(series[2], { notes: 'Dress rehearsal' }, 'single');
    editRehearsal(series[0], { location: 'Room 4' }, 'following');
    expect(listRehearsals(account)[2]).toMatchObject({ location: 'Room 4', notes: 'Dress rehearsal' });
});

test("does not copy one week's unedited passages to the following weeks", () => {
    const items = [{ note: '', endMeasure: 4, startMeasure: 1, scoreId: 'score', id: 'item' }];
    editRehearsal(
        updateRecord(account, 'rehearsal', planSeries()[0].id, { items }),
        { location: 'Room 4' },
        'following',
    );
    expect(listRehearsals(account).map((rehearsal) => rehearsal.items.length)).toEqual([1, 0, 0]);
});

test('deletes a rehearsal with the following ones and keeps the earlier', () => {
    const series = planSeries();
    deleteRehearsal(account, series[1].id, 'following');
    expect(listRehearsals(account)).toMatchObject([{ id: series[0].id }]);
});

test.each([
    ['2027-03-24T00:00', 'at least a week'],
    ['2028-06-01T00:00', 'up to a year'],
])('refuses to repeat until %s', (lastDay, expectedMessage) => {
    expect(() => planRehearsals({ repeatUntil: new Date(lastDay) })).toThrow(expectedMessage);
});

test('moves a linked personal setlist into the workspace', () => {
    const workspaceId = createWorkspace(account, 'Chamber choir').id;
    const setlistId = createSetlist(account, 'Spring recital', null).id;
    planRehearsals({ workspaceId, setlistId });
    expect(findSetlist(account, setlistId).workspace.id).toBe(workspaceId);
});

test("saves nothing when the linked setlist is another workspace's", () => {
    const setlistId = createSetlist(account, 'Gig', createWorkspace(account, 'Band').id).id;
    const workspaceId = createWorkspace(account, 'Chamber choir').id;
    expect(() => planRehearsals({ workspaceId, setlistId })).toThrow('already in workspaceId');
    expect(listRehearsals(account)).toEqual([]);
});

test('refuses a workspace rehearsal by a viewer', () => {
    expect(() => planRehearsals({ workspaceId: receiveWorkspace(account, 'viewer') })).toThrow('denied');
});

test('widens a passage by the measures that an edition inserts inside it', () => {
    const measureMappings = [{ fromVersion: 1, measures: [1, 2, 5, 6] }];
    const scoreId = saveScore(account, { version: 2, measureCount: 6, measureMappings }).id;
    const item = { id: 'item', scoreId, startMeasure: 2, endMeasure: 3, note: '', scoreVersion: 1 };
    expect(resolvePassages(account, [item])[0].span).toEqual({ startMeasure: 2, endMeasure: 5 });
});

test('exports each week of a series at its own UTC time', () => {
    planSeries();
    expect(serializeCalendar(listRehearsals(account)).match(/DTSTART.*/g)).toEqual([
        'DTSTART:20270318T180000Z',
        'DTSTART:20270325T180000Z',
        'DTSTART:20270401T170000Z',
    ]);
});

test('exports line breaks and separators in notes as text', () => {
    planRehearsals({ location: 'Hall; left, up', notes: 'Pencil\r\nEND:VEVENT' });
    const lines = serializeCalendar(listRehearsals(account)).split('\r\n');
    expect(lines).toContain('LOCATION:Hall\\; left\\, up');
    expect(lines).toContain('DESCRIPTION:Pencil\\nEND:VEVENT');
});

test('clears only the links that the user cannot read', () => {
    const values = convertToValues(planRehearsals({ notes: 'Bring pencils' })[0]);
    const workspaceId = createWorkspace(account, 'Choir').id;
    expect(clearUnreadableLinks(account, { ...values, workspaceId, setlistId: 'unknown' })).toEqual({
        ...values,
        workspaceId,
    });
    expect(clearUnreadableLinks(account, { ...values, workspaceId: 'unknown' })).toEqual(values);
});

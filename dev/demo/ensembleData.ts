import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { nextThursday } from 'date-fns/nextThursday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { v4 as createUuid } from 'uuid';
import { parseAnnotations } from '../../src/notation/anchors/annotation';
import type { Account } from '../../src/services/account/Account';
import { applyAnnotationChanges, buildAnnotation } from '../../src/services/annotations/annotationEdits';
import { createRehearsals } from '../../src/services/rehearsals/rehearsalEdits';
import { addSetlistItems, createSetlist, updateSetlistItem } from '../../src/services/setlists/setlistEdits';
import { inviteMembers } from '../../src/services/workspaces/memberEdits';
import { shareScores } from '../../src/services/workspaces/scoreSharing';
import { createWorkspace } from '../../src/services/workspaces/workspaceEdits';
import type { RehearsalItem } from '../../src/storage/schema';
import { selectScoreOutlines, type ScoreOutline } from '../../src/storage/workspaces/workspaceRepository';
import { HIGHLIGHT_COLORS, INK_COLORS } from '../../src/theme/inkColors';
import { DEMO_SCORES } from './scores';

export interface DemoAccounts {
    readonly director: Account;
    readonly accompanist: Account;
    readonly student: Account;
}

type ScoreName = keyof typeof DEMO_SCORES;

interface DemoAnnotation {
    readonly scoreName: ScoreName;
    readonly type: 'text' | 'fingering' | 'symbol' | 'highlight';
    readonly measure: number;
    readonly noteIndex?: number;
    readonly payload: object;
    readonly color: string;
}

const [RED, BLUE, GREEN] = INK_COLORS.map(({ color }) => color);
const YELLOW = HIGHLIGHT_COLORS[0].color;
const CONCERT_SCORES: readonly ScoreName[] = ['shenandoah', 'abideWithMe', 'amazingGrace', 'minuetInG'];

const DIRECTOR_ANNOTATIONS: readonly DemoAnnotation[] = [
    { scoreName: 'shenandoah', type: 'text', measure: 5, payload: { text: 'Warm and unhurried' }, color: BLUE },
    {
        scoreName: 'shenandoah',
        type: 'symbol',
        measure: 8,
        noteIndex: 2,
        payload: { symbol: 'breathMarkComma' },
        color: RED,
    },
    { scoreName: 'shenandoah', type: 'highlight', measure: 11, payload: {}, color: YELLOW },
    { scoreName: 'abideWithMe', type: 'text', measure: 5, payload: { text: 'No breath here' }, color: RED },
    { scoreName: 'abideWithMe', type: 'symbol', measure: 15, payload: { symbol: 'miscEyeglasses' }, color: BLUE },
];

const ACCOMPANIST_ANNOTATIONS: readonly DemoAnnotation[] = [
    { scoreName: 'minuetInG', type: 'fingering', measure: 1, noteIndex: 0, payload: { text: '5' }, color: GREEN },
    { scoreName: 'minuetInG', type: 'fingering', measure: 1, noteIndex: 1, payload: { text: '1' }, color: GREEN },
];

const STUDENT_ANNOTATIONS: readonly DemoAnnotation[] = [
    { scoreName: 'shenandoah', type: 'text', measure: 2, payload: { text: 'Count three bars' }, color: GREEN },
];

function getScore(account: Account, scoreName: ScoreName): ScoreOutline {
    const { title } = DEMO_SCORES[scoreName].source;
    const score = selectScoreOutlines(account.db).find((candidate) => candidate.title === title);
    if (!score) {
        throw new Error(`get demo score title=${title}: not in the library of userId=${account.userId}`);
    }
    return score;
}

/** `workspaceId` is null for private annotations. */
function addAnnotations(account: Account, annotations: readonly DemoAnnotation[], workspaceId: string | null): void {
    const audience = { visibility: workspaceId === null ? 'private' : 'shared', workspaceId } as const;
    for (const { scoreName, measure, noteIndex, ...fields } of annotations) {
        const [content] = parseAnnotations([{ ...fields, id: '', anchor: { part: 'P1', measure, noteIndex } }]);
        const after = buildAnnotation(account, getScore(account, scoreName), content, fields.color, audience);
        applyAnnotationChanges(account, [{ before: null, after }]);
    }
}

/** Returns the id of the workspace's setlist. */
function addSetlists(director: Account, workspaceId: string, concertScoreIds: readonly string[]): string {
    const concertId = createSetlist(director, 'Spring recital', workspaceId).id;
    const items = addSetlistItems(director, concertId, concertScoreIds);
    updateSetlistItem(director, concertId, items[0].id, {
        note: 'Skip the introduction',
        start: { measure: 4, scoreVersion: getScore(director, CONCERT_SCORES[0]).version },
    });
    updateSetlistItem(director, concertId, items[1].id, { note: 'Second verse softer' });
    updateSetlistItem(director, concertId, items[2].id, { note: 'The audience joins in', transposeSemitones: -2 });

    const encoreIds = [getScore(director, 'furElise').id, getScore(director, 'londonderryAir').id];
    addSetlistItems(director, createSetlist(director, 'Encores', null).id, encoreIds);
    return concertId;
}

function createPassage(score: ScoreOutline, startMeasure: number, endMeasure: number, note: string): RehearsalItem {
    return { id: createUuid(), scoreId: score.id, scoreVersion: score.version, startMeasure, endMeasure, note };
}

function addRehearsals(director: Account, workspaceId: string, setlistId: string): void {
    const nextEvening = setHours(startOfDay(nextThursday(new Date())), 19);
    createRehearsals(director, {
        start: addWeeks(nextEvening, -2),
        repeatUntil: addWeeks(nextEvening, 3),
        durationMin: 120,
        location: 'Parish hall',
        workspaceId,
        setlistId,
        items: [
            createPassage(getScore(director, 'shenandoah'), 9, 14, 'Carry the line over the bar'),
            createPassage(getScore(director, 'abideWithMe'), 5, 8, 'Tune the last chord'),
        ],
        notes: 'Bring a pencil. We start with ten minutes of warm-up.',
    });
    createRehearsals(director, {
        start: setHours(addDays(nextEvening, 2), 10),
        repeatUntil: null,
        durationMin: 45,
        location: 'Room 4',
        workspaceId: null,
        setlistId: null,
        items: [createPassage(getScore(director, 'furElise'), 2, 8, 'Hands separately, then together')],
        notes: '',
    });
}

/** Needs verified accounts, and the demo scores in the director's library. Resolves once the server has everything. */
export async function seedEnsembleData({ director, accompanist, student }: DemoAccounts): Promise<void> {
    const workspaceId = createWorkspace(director, 'Chamber choir').id;
    inviteMembers(director, workspaceId, [accompanist.getUser().email], 'editor');
    inviteMembers(director, workspaceId, [student.getUser().email, 'tenor@example.com'], 'viewer');
    const concertScoreIds = CONCERT_SCORES.map((scoreName) => getScore(director, scoreName).id);
    shareScores(director, workspaceId, concertScoreIds);
    addAnnotations(director, DIRECTOR_ANNOTATIONS, workspaceId);
    addRehearsals(director, workspaceId, addSetlists(director, workspaceId, concertScoreIds));
    await director.sync.syncWithFiles();

    await Promise.all([accompanist.sync.syncNow(), student.sync.syncNow()]);
    addAnnotations(accompanist, ACCOMPANIST_ANNOTATIONS, workspaceId);
    addAnnotations(student, STUDENT_ANNOTATIONS, null);
    await Promise.all([accompanist.sync.syncNow(), student.sync.syncNow()]);
}

import { randomUUID } from 'node:crypto';
import { createTestAccount } from '../../../test/createTestAccount';
import { saveScore } from '../../../test/libraryRecords';
import { draftAnnotation } from '../../../test/recordDrafts';
import { receiveWorkspace } from '../../../test/workspaceRecords';
import { writeRecords } from '../../storage/records';
import { buildAnnotation, PRIVATE_AUDIENCE } from './annotationEdits';
import { commitEdit, EMPTY_HISTORY, redoEdit, undoEdit } from './annotationHistory';
import {
    createAnnotationIndex,
    findScoreAnnotation,
    listScoreAnnotations,
    PRIVATE_LAYER_ID,
} from './annotationQueries';

let account;
let score;

beforeEach(async () => {
    account = await createTestAccount();
    score = saveScore(account, { version: 1 });
});

function createAnchor(measure) {
    return { part: 'P1', staffIndex: 0, measure, noteIndex: null, staffOffsetY: -2 };
}

function buildText(text, measure = 1, audience = PRIVATE_AUDIENCE) {
    return buildAnnotation(
        account,
        score,
        { type: 'text', anchor: createAnchor(measure), payload: { text } },
        '#1565C0',
        audience,
    );
}

function add(annotation, history = EMPTY_HISTORY) {
    return commitEdit(account, history, [{ before: null, after: annotation }]);
}

function receiveSharedText(workspaceId) {
    const record = draftAnnotation(randomUUID(), { scoreId: score.id, workspaceId });
    writeRecords(account, 'annotation', [{ ...record, updatedAt: new Date().toISOString() }]);
    return findScoreAnnotation(account.db, score, record.id);
}

function describeStored() {
    return listScoreAnnotations(account.db, score).placed.map(
        ({ payload, color, anchor }) => `${payload.text} ${color} ${anchor.measure}`,
    );
}

describe('history', () => {
    test('undoes and redoes adding, recolouring, moving and erasing, one step at a time', () => {
        const [first, second] = [buildText('one', 1), buildText('two', 2)];
        const recoloured = { ...first, color: '#D32F2F' };
        const moved = { ...recoloured, anchor: { ...first.anchor, measure: 5 } };
        const edits = [
            [{ before: null, after: first }],
            [{ before: null, after: second }],
            [{ before: first, after: recoloured }],
            [{ before: recoloured, after: moved }],
            [moved, second].map((before) => ({ before, after: null })),
        ];
        let history = EMPTY_HISTORY;
        const states = [describeStored()];
        for (const edit of edits) {
            history = commitEdit(account, history, edit);
            states.push(describeStored());
        }
        expect(states.slice(-2)).toEqual([['two #1565C0 2', 'one #D32F2F 5'], []]);

        for (const state of states.slice(0, -1).reverse()) {
            history = undoEdit(account, history);
            expect(describeStored()).toEqual(state);
        }
        for (const state of states.slice(1)) {
            history = redoEdit(account, history);
            expect(describeStored()).toEqual(state);
        }
    });

    test('a new edit discards what could be redone', () => {
        const history = add(buildText('two'), undoEdit(account, add(buildText('one'))));
        redoEdit(account, history);
        expect(describeStored()).toEqual(['two #1565C0 1']);
    });
});

describe('permissions and limits', () => {
    test('a viewer can neither add nor delete a shared annotation', () => {
        const workspaceId = receiveWorkspace(account, 'viewer');
        const shared = receiveSharedText(workspaceId);
        expect(() => add(buildText('mine', 1, { visibility: 'shared', workspaceId }))).toThrow('forbidden');
        expect(() => commitEdit(account, EMPTY_HISTORY, [{ before: shared, after: null }])).toThrow('forbidden');
    });

    test('an editor can change another author’s shared annotation, but not take it private', () => {
        const shared = receiveSharedText(receiveWorkspace(account, 'editor'));
        commitEdit(account, EMPTY_HISTORY, [{ before: shared, after: { ...shared, color: '#2E7D32' } }]);
        expect(describeStored()).toEqual(['Breathe #2E7D32 1']);
        expect(() =>
            commitEdit(account, EMPTY_HISTORY, [{ before: shared, after: { ...shared, ...PRIVATE_AUDIENCE } }]),
        ).toThrow();
    });

    test('an edit with one refused change changes nothing', () => {
        const changes = [buildText('short'), buildText('a'.repeat(501))].map((after) => ({ before: null, after }));
        expect(() => commitEdit(account, EMPTY_HISTORY, changes)).toThrow('tooLarge');
        expect(describeStored()).toEqual([]);
    });
});

describe('index', () => {
    const listInRange = (firstMeasure, lastMeasure, hiddenLayerIds = []) =>
        createAnnotationIndex(account.db, score, hiddenLayerIds).listInRange({ firstMeasure, lastMeasure });

    test('finds an annotation from every measure that it spans', () => {
        const payload = { lastMeasure: 6, range: { startTime: 0, endTime: 1 } };
        add(
            buildAnnotation(
                account,
                score,
                { type: 'highlight', anchor: createAnchor(4), payload },
                '#FFD21F',
                PRIVATE_AUDIENCE,
            ),
        );
        expect([3, 4, 5, 6, 7].map((measure) => listInRange(measure, measure).length)).toEqual([0, 1, 1, 1, 0]);
        expect(createAnnotationIndex(account.db, score, []).listRanges()).toEqual([
            { firstMeasure: 4, lastMeasure: 6 },
        ]);
    });

    test('leaves out hidden layers', () => {
        const workspaceId = receiveWorkspace(account, 'viewer');
        receiveSharedText(workspaceId);
        add(buildText('mine'));
        expect(listInRange(1, 1, [workspaceId]).map(({ visibility }) => visibility)).toEqual(['private']);
        expect(listInRange(1, 1, [PRIVATE_LAYER_ID]).map(({ visibility }) => visibility)).toEqual(['shared']);
    });

    test('follows a replaced file, and lists an annotation whose measure is gone', () => {
        add(buildText('moves', 2));
        add(buildText('gone', 3));
        score = { ...score, version: 2, measureMappings: [{ fromVersion: 1, measures: [1, 4, null] }] };
        add(buildText('new', 2));
        expect(listInRange(2, 3).map(({ payload }) => payload.text)).toEqual(['new']);
        expect(listInRange(4, 4).map(({ payload }) => payload.text)).toEqual(['moves']);
        expect(listScoreAnnotations(account.db, score).orphaned.map(({ payload }) => payload.text)).toEqual(['gone']);
    });

    test('editing an annotation from an older file does not map its measure twice', () => {
        add(buildText('moves', 2));
        score = { ...score, version: 2, measureMappings: [{ fromVersion: 1, measures: [1, 3, 4] }] };
        const [before] = listInRange(3, 3);
        commitEdit(account, EMPTY_HISTORY, [{ before, after: { ...before, color: '#2E7D32' } }]);
        expect(describeStored()).toEqual(['moves #2E7D32 3']);
    });
});

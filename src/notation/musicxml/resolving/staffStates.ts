import type { Clef, MeasureStyle, PartMeasure, StaffChange, StaffState } from '../../model';
import type { Draft } from '../../model/draft';
import { omitIfEmpty } from '../../model/draft';
import type { AttributeChange } from '../reading/drafts';

export interface StaffTracker {
    states: StaffState[];
    readonly styles: ({ style: NonNullable<AttributeChange['style']>; firstPosition: number } | undefined)[];
    readonly hasSlashNoteheads: boolean[];
    /** Changes written at the very end of a measure, which take effect in the next. */
    deferredChanges: AttributeChange[];
}

export const DEFAULT_LINE_COUNT = 5;

const TREBLE_CLEF: Clef = { sign: 'G', line: 2 };
const BASS_CLEF: Clef = { sign: 'F', line: 4 };
const GUITAR_TUNING = [64, 59, 55, 50, 45, 40];
const BASS_GUITAR_TUNING = [43, 38, 33, 28];

export function createStaffTracker(staffCount: number): StaffTracker {
    return {
        states: Array.from({ length: staffCount }, (_, staffIndex) => ({
            clef: staffIndex === 0 ? TREBLE_CLEF : BASS_CLEF,
            key: { fifths: 0 },
        })),
        styles: [],
        hasSlashNoteheads: [],
        deferredChanges: [],
    };
}

function applyChange(state: StaffState, change: AttributeChange): StaffState {
    const transposition = change.transposition ?? state.transposition;
    const leavesTablature = state.clef.sign === 'TAB' && (change.clef?.sign ?? 'TAB') !== 'TAB';
    return {
        clef: change.clef ?? state.clef,
        key: change.key ?? state.key,
        time: change.time ?? state.time,
        lineCount: change.lineCount ?? (leavesTablature ? undefined : state.lineCount),
        tuning: change.tuning ?? state.tuning,
        transposition: transposition?.semitones || transposition?.steps ? transposition : undefined,
    };
}

/** Gives a TAB staff one line and one open pitch per string, and removes tunings from other staves. */
function completeStrings(state: StaffState): StaffState {
    if (state.clef.sign !== 'TAB') {
        return state.tuning ? { ...state, tuning: undefined } : state;
    }
    const lineCount = state.lineCount || (state.tuning?.length ?? GUITAR_TUNING.length);
    const defaultTuning = lineCount === BASS_GUITAR_TUNING.length ? BASS_GUITAR_TUNING : GUITAR_TUNING;
    return { ...state, lineCount, tuning: (state.tuning ?? defaultTuning).slice(0, lineCount) };
}

/** A signature differs when it would be drawn differently; a change of mode or visibility alone is not drawn. */
function describeChange(before: StaffState, after: StaffState, onset: number, staffIndex: number): StaffChange[] {
    const isDifferent = (select: (state: StaffState) => unknown): boolean =>
        JSON.stringify(select(before)) !== JSON.stringify(select(after));
    const hasNewClef = isDifferent(({ clef }) => [clef.sign, clef.line, clef.octaveChange]);
    const hasNewKey = isDifferent(({ key }) => [key.fifths, key.alterations]);
    const hasNewTime = isDifferent(({ time }) => [time?.fractions, time?.symbol]);
    if (!hasNewClef && !hasNewKey && !hasNewTime) {
        return [];
    }
    return [
        {
            onset,
            staffIndex,
            clef: hasNewClef ? after.clef : undefined,
            key: hasNewKey ? after.key : undefined,
            previousKey: hasNewKey ? before.key : undefined,
            time: hasNewTime ? after.time : undefined,
        },
    ];
}

/** Applies changes that share an onset and returns the signs to draw for them. */
function applyChanges(tracker: StaffTracker, changes: readonly AttributeChange[], position: number): StaffChange[] {
    const previousStates = tracker.states;
    tracker.states = previousStates.map((previousState, staffIndex) => {
        let state = previousState;
        for (const change of changes) {
            if ((change.staffIndex ?? staffIndex) === staffIndex) {
                state = applyChange(state, change);
                if (change.style !== undefined) {
                    tracker.styles[staffIndex] = change.style
                        ? { style: change.style, firstPosition: position }
                        : undefined;
                    tracker.hasSlashNoteheads[staffIndex] = change.hasSlashNoteheads ?? false;
                }
            }
        }
        return state === previousState ? state : completeStrings(state);
    });
    return tracker.states.flatMap((state, staffIndex) =>
        describeChange(previousStates[staffIndex], state, changes[0].onset, staffIndex),
    );
}

function listStyles(tracker: StaffTracker, position: number): MeasureStyle[] {
    return tracker.styles.flatMap((entry, staffIndex) => {
        if (!entry) {
            return [];
        }
        const { kind, measureCount } = entry.style;
        const measureOffset = measureCount && (position - entry.firstPosition) % measureCount;
        return [{ staffIndex, kind, measureCount, measureOffset }];
    });
}

/** Advances `tracker` through one measure of `duration` quarter notes. */
export function resolveStaffStates(
    tracker: StaffTracker,
    attributeChanges: readonly AttributeChange[],
    position: number,
    duration: number,
): Pick<Draft<PartMeasure>, 'staves' | 'changes' | 'styles'> {
    if (attributeChanges.length === 0 && tracker.deferredChanges.length === 0) {
        return { staves: tracker.states, styles: omitIfEmpty(listStyles(tracker, position)) };
    }
    const changesByOnset = new Map<number, AttributeChange[]>();
    const pendingChanges = [...tracker.deferredChanges, ...attributeChanges];
    tracker.deferredChanges = [];
    for (const change of pendingChanges) {
        if (change.onset >= duration) {
            tracker.deferredChanges.push({ ...change, onset: 0 });
        } else if (!changesByOnset.get(change.onset)?.push(change)) {
            changesByOnset.set(change.onset, [change]);
        }
    }

    let staves = tracker.states;
    let styles = listStyles(tracker, position);
    const drawnChanges: StaffChange[] = [];
    for (const [onset, changes] of [...changesByOnset].sort(([first], [second]) => first - second)) {
        const signs = applyChanges(tracker, changes, position);
        if (onset === 0) {
            staves = tracker.states;
            styles = listStyles(tracker, position);
        } else {
            // A style that stops inside the measure must not hide the notes after it.
            styles = styles.filter((style) => tracker.styles[style.staffIndex]);
        }
        if (onset > 0 || position > 1) {
            drawnChanges.push(...signs);
        }
    }
    return { staves, changes: omitIfEmpty(drawnChanges), styles: omitIfEmpty(styles) };
}

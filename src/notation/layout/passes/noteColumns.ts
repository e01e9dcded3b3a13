import type { NoteMark } from '../../model';
import { type Lane, occupyLane } from '../lanes';
import type { ChordLayout } from '../measureLayout';
import { ABOVE } from '../staffGeometry';
import { stackAccidentals } from './accidentalStacks';
import { isVisible, NOTEHEAD_WIDTH } from './chords';
import { positionDots } from './dots';
import { measureWidestSyllable } from './lyrics';
import { alignHeads, FRET_GAP, getChordRight, getLedgerLineOverhang, separateVoices } from './noteCollisions';

export const ARPEGGIO_WIDTH = 1.1;
const FLAG_WIDTH = 0.9;
const OPEN_TIE_ROOM = 0.9;
const GRACE_GAP = 0.45;
const SIDE_MARK_WIDTH = 1.5;
const MARKS_BEFORE = new Set(['scoop', 'plop']);
const MARKS_AFTER = new Set(['doit', 'falloff', 'breath-mark', 'caesura']);

interface Extent {
    readonly left: number;
    readonly right: number;
}

function hasMarkAmong(marks: readonly NoteMark[] | undefined, names: ReadonlySet<string>): boolean {
    return marks !== undefined && marks.some((mark) => names.has(mark.name));
}

/** The room that whatever precedes a chord needs before its accidentals. */
function measureLeadingRoom({ chord }: ChordLayout): number {
    if (hasMarkAmong(chord.marks, MARKS_BEFORE)) {
        return SIDE_MARK_WIDTH;
    }
    if (chord.arpeggio) {
        return ARPEGGIO_WIDTH;
    }
    return chord.notes.some((note) => note.openTie === 'before') ? OPEN_TIE_ROOM : 0;
}

/** The room that whatever trails a chord needs after its noteheads. */
function measureTrailingRoom(layout: ChordLayout): number {
    const { chord, hasStem, stemSide, scale, geometry, connectorRoom } = layout;
    const hasFlagOnRight = hasStem && stemSide === ABOVE && chord.value >= 8 && !chord.beams;
    const room = Math.max(
        connectorRoom,
        hasFlagOnRight ? FLAG_WIDTH * scale : 0,
        getLedgerLineOverhang(layout),
        geometry.isTablature ? FRET_GAP / 2 : 0,
    );
    return hasMarkAmong(chord.marks, MARKS_AFTER) ? room + SIDE_MARK_WIDTH : room;
}

/** Arranges chords that sound together on one staff, and returns their extent from the column. */
function arrangeChords(chords: readonly ChordLayout[]): Extent {
    chords.forEach(alignHeads);
    if (chords.length > 1) {
        separateVoices(chords);
    }
    const left = stackAccidentals(chords);
    let headsRight = 0;
    let right = 0;
    let leadingRoom = 0;
    for (const layout of chords) {
        const chordRight = getChordRight(layout);
        headsRight = Math.max(headsRight, chordRight);
        right = Math.max(right, chordRight + measureTrailingRoom(layout));
        leadingRoom = Math.max(leadingRoom, measureLeadingRoom(layout));
        layout.arpeggioX = left - ARPEGGIO_WIDTH - layout.offsetX;
    }
    return { left: left - leadingRoom, right: Math.max(right, positionDots(chords, headsRight)) };
}

/** Packs each voice's grace notes leftwards from `mainLeft`, and returns the left edge of them all. */
function packGraceNotes(graceChords: readonly ChordLayout[], mainLeft: number): number {
    let groupLeft = mainLeft;
    let cursor = mainLeft;
    for (let index = graceChords.length - 1; index >= 0; index--) {
        const chord = graceChords[index];
        if (chord.voice !== graceChords[index + 1]?.voice) {
            cursor = mainLeft;
        }
        const { left, right } = arrangeChords([chord]);
        const lyricOverhang = Math.max(0, measureWidestSyllable(chord.chord) - chord.width) / 2;
        chord.offsetX = cursor - GRACE_GAP - right - (lyricOverhang > 0 ? lyricOverhang + NOTEHEAD_WIDTH : 0);
        cursor = chord.offsetX + left - lyricOverhang;
        groupLeft = Math.min(groupLeft, cursor);
    }
    return groupLeft;
}

/** True for the commonest column by far: one ordinary note or rest with nothing beside it. */
function isPlainColumn(chords: readonly ChordLayout[]): boolean {
    const { chord, heads, geometry } = chords[0];
    if (chords.length > 1 || heads.length > 1 || chord.grace || chord.dotCount || geometry.isTablature) {
        return false;
    }
    const note = heads[0]?.note;
    return (
        !heads[0]?.accidental &&
        !note?.notehead &&
        !note?.openTie &&
        !chord.arpeggio &&
        !hasMarkAmong(chord.marks, MARKS_BEFORE)
    );
}

function arrangeColumn(chords: readonly ChordLayout[], lane: Lane): void {
    const first = chords[0];
    if (isPlainColumn(chords)) {
        occupyLane(lane, first.column, getLedgerLineOverhang(first), first.width + measureTrailingRoom(first));
        return;
    }
    const graceChords = chords.filter(({ chord }) => chord.grace);
    const mainChords = graceChords.length > 0 ? chords.filter(({ chord }) => !chord.grace) : chords;
    const { left, right } = mainChords.length > 0 ? arrangeChords(mainChords) : { left: 0, right: 0 };
    occupyLane(lane, first.column, -packGraceNotes(graceChords, left), right);
}

/** Positions everything within each column of a part, and records the extents in the lane of each staff. */
export function arrangeNoteColumns(chords: readonly ChordLayout[], staffLanes: readonly Lane[]): void {
    const columnCount = staffLanes[0].left.length;
    const groups = new Array<ChordLayout[] | undefined>(staffLanes.length * columnCount);
    for (const chord of chords) {
        if (isVisible(chord) && !chord.chord.rest?.isWholeMeasure) {
            (groups[chord.staffIndex * columnCount + chord.column] ??= []).push(chord);
        }
    }
    for (const group of groups) {
        if (group) {
            arrangeColumn(group, staffLanes[group[0].staffIndex]);
        }
    }
}

import type { ChordLayout, HeadLayout } from '../measureLayout';
import type { GlyphGroup } from '../symbols/glyphGroup';
import { getHeadsLeft, getLedgerLineOverhang, PARENTHESIS_WIDTH } from './noteCollisions';

const HEAD_GAP = 0.2;

const ACCIDENTAL_GAP = 0.12;
// The corners of an accidental's box are empty, so boxes may overlap vertically by this much.
const VERTICAL_TOLERANCE = 0.25;

interface StackEntry {
    readonly chord: ChordLayout;
    readonly head: HeadLayout;
    readonly sign: GlyphGroup;
    /** From the column. */
    left: number;
}

/** Highest, lowest, second highest, and so on: the order in which accidentals take the position nearest the notes. */
function orderFromOutside(entries: StackEntry[]): StackEntry[] {
    entries.sort((first, second) => first.head.y - second.head.y);
    return entries.map((_, index) => entries[index % 2 === 0 ? index / 2 : entries.length - (index + 1) / 2]);
}

/** Tied accidentals are drawn only at the start of a system, so they go last, where their absence leaves no gap. */
function orderEntries(entries: readonly StackEntry[]): StackEntry[] {
    const written = entries.filter(({ head }) => head.note.accidental);
    const tied = entries.filter(({ head }) => !head.note.accidental);
    return orderFromOutside(written).concat(orderFromOutside(tied));
}

function overlapsVertically(first: StackEntry, second: StackEntry): boolean {
    return (
        first.head.y + first.sign.top + VERTICAL_TOLERANCE < second.head.y + second.sign.bottom &&
        second.head.y + second.sign.top + VERTICAL_TOLERANCE < first.head.y + first.sign.bottom
    );
}

/** `placed` is sorted from right to left. */
function findFreeLeft(entry: StackEntry, placed: readonly StackEntry[], maxRight: number): number {
    let right = maxRight;
    for (const other of placed) {
        if (
            overlapsVertically(entry, other) &&
            right - entry.sign.width < other.left + other.sign.width + ACCIDENTAL_GAP
        ) {
            right = Math.min(right, other.left - ACCIDENTAL_GAP);
        }
    }
    return right - entry.sign.width;
}

/** Stacks the accidentals of simultaneous chords on one staff. Returns the left edge of it all, from the column. */
export function stackAccidentals(chords: readonly ChordLayout[]): number {
    const entries: StackEntry[] = [];
    let headsLeft = Infinity;

    for (const chord of chords) {
        headsLeft = Math.min(headsLeft, getHeadsLeft(chord) - getLedgerLineOverhang(chord));
        for (const head of chord.heads) {
            if (head.glyph && head.note.notehead?.hasParentheses) {
                headsLeft = Math.min(headsLeft, chord.offsetX + head.x - PARENTHESIS_WIDTH);
            }
            if (head.accidental) {
                entries.push({ chord, head, sign: head.accidental, left: 0 });
            }
        }
    }
    let left = headsLeft;
    if (entries.length === 0) {
        return left;
    }
    const maxRight = left - HEAD_GAP;
    const placed: StackEntry[] = [];
    for (const entry of entries.length === 1 ? entries : orderEntries(entries)) {
        const twin = placed.find(({ head, sign }) => head.y === entry.head.y && sign === entry.sign);
        entry.left = twin ? twin.left : findFreeLeft(entry, placed, maxRight);
        entry.head.accidentalX = entry.left - entry.chord.offsetX;
        left = Math.min(left, entry.left);
        placed.push(entry);
        placed.sort((first, second) => second.left - first.left);
    }
    return left;
}

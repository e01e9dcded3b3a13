import type { ChordLayout } from '../measureLayout';
import { ABOVE, BELOW } from '../staffGeometry';

export const STEM_THICKNESS = 0.12;
export const PARENTHESIS_WIDTH = 0.55;
// Heads less than a third apart touch.
const TOUCHING_DISTANCE = 0.75;
const CROSSED_VOICE_SHIFT = 0.35;
// Two fret numbers must not read as one.
export const FRET_GAP = 0.5;
const LEDGER_LINE_OVERHANG = 0.18;
const UNISON_GAP = 0.15;
const MAX_SEPARATED_VOICES = 4;

/** Centres fret numbers. Several on one string, which cannot be played, stand side by side. */
function alignFrets({ heads, width }: ChordLayout): void {
    heads.forEach((head, index) => {
        const previous = heads[index - 1];
        head.x = previous?.y === head.y ? previous.x + previous.width + FRET_GAP : (width - head.width) / 2;
    });
}

/** Puts the second note of each second on the far side of the stem, and narrower heads against the stem. */
export function alignHeads(chord: ChordLayout): void {
    const { heads, stemSide, width, hasStem } = chord;
    if (chord.geometry.isTablature) {
        alignFrets(chord);
        return;
    }
    let previousY = Infinity;
    let isDisplaced = false;
    for (let step = 0; step < heads.length; step++) {
        const head = heads[stemSide === ABOVE ? heads.length - 1 - step : step];
        isDisplaced = !isDisplaced && Math.abs(head.y - previousY) < TOUCHING_DISTANCE;
        previousY = head.y;
        if (isDisplaced) {
            head.x = stemSide === ABOVE ? width - STEM_THICKNESS : STEM_THICKNESS - head.width;
        } else if (!hasStem) {
            head.x = (width - head.width) / 2;
        } else if (stemSide === ABOVE) {
            head.x = width - head.width;
        }
    }
}

/** From the column. */
export function getHeadsLeft(chord: ChordLayout): number {
    let left = 0;
    for (const head of chord.heads) {
        left = Math.min(left, head.x);
    }
    return chord.offsetX + left;
}

/** From the column. */
function getHeadsRight(chord: ChordLayout): number {
    let right = chord.width;
    for (const head of chord.heads) {
        right = Math.max(right, head.x + head.width);
    }
    return chord.offsetX + right;
}

/** The right edge of the noteheads and their parentheses, from the column. */
export function getChordRight(chord: ChordLayout): number {
    const hasParentheses = chord.heads.some(({ note, glyph }) => glyph && note.notehead?.hasParentheses);
    return getHeadsRight(chord) + (hasParentheses ? PARENTHESIS_WIDTH : 0);
}

/** The room to leave on each side of a chord for its ledger lines. */
export function getLedgerLineOverhang({ heads, geometry }: ChordLayout): number {
    const hasLedgerLines = heads.length > 0 && (heads[0].y <= -1 || heads[heads.length - 1].y >= geometry.height + 1);
    return hasLedgerLines ? LEDGER_LINE_OVERHANG : 0;
}

function haveTouchingHeads(first: ChordLayout, second: ChordLayout): boolean {
    return first.heads.some((head) => second.heads.some((other) => Math.abs(head.y - other.y) < TOUCHING_DISTANCE));
}

/** Two voices may share a notehead that looks and sounds the same in both. */
function canShareHeads(first: ChordLayout, second: ChordLayout): boolean {
    return (
        first.chord.dotCount === second.chord.dotCount &&
        first.chord.value > 1 &&
        first.heads.every((head) =>
            second.heads.every(
                (other) =>
                    Math.abs(head.y - other.y) >= TOUCHING_DISTANCE ||
                    (head.y === other.y &&
                        head.x === other.x &&
                        head.glyph === other.glyph &&
                        head.note.pitch?.alter === other.note.pitch?.alter),
            ),
        )
    );
}

function moveAfter(chord: ChordLayout, obstacle: ChordLayout, gap: number): void {
    chord.offsetX += Math.max(0, getHeadsRight(obstacle) + gap - getHeadsLeft(chord));
}

function separateOpposedChords(upward: ChordLayout, downward: ChordLayout): void {
    const overlap = upward.heads[upward.heads.length - 1].y - downward.heads[0].y;
    if (overlap <= -TOUCHING_DISTANCE || (overlap === 0 && canShareHeads(upward, downward))) {
        return;
    }
    if (overlap < 0) {
        // A second: the stems line up back to back.
        moveAfter(downward, upward, upward.hasStem && downward.hasStem ? -STEM_THICKNESS : 0);
    } else if (!haveTouchingHeads(upward, downward)) {
        upward.offsetX = Math.max(upward.offsetX, downward.offsetX + CROSSED_VOICE_SHIFT);
    } else if (downward.chord.dotCount && !upward.chord.dotCount) {
        moveAfter(downward, upward, 2 * UNISON_GAP);
    } else {
        moveAfter(upward, downward, UNISON_GAP);
    }
}

function separateParallelChords(first: ChordLayout, second: ChordLayout): void {
    if (haveTouchingHeads(first, second) && !canShareHeads(first, second)) {
        moveAfter(second, first, UNISON_GAP);
    } else if (first.hasStem && second.hasStem && first.chord.value !== second.chord.value) {
        // Stems on one line would make the two durations unreadable.
        second.offsetX = Math.max(second.offsetX, first.offsetX + CROSSED_VOICE_SHIFT);
    }
}

/** Shifts simultaneous chords of one staff sideways until every notehead can be read. */
export function separateVoices(chords: readonly ChordLayout[]): void {
    const sounding = chords.filter(
        ({ heads, geometry }) => heads.some(({ note }) => !note.isHidden) && !geometry.isTablature,
    );
    // With three voices or more, one shift can cause a new collision with an earlier chord.
    for (let round = 1; round < Math.min(sounding.length, MAX_SEPARATED_VOICES); round++) {
        sounding.forEach((chord, index) => {
            for (const earlier of sounding.slice(0, index)) {
                if (round > 1 && Math.abs(chord.offsetX - earlier.offsetX) >= chord.width - STEM_THICKNESS) {
                    continue;
                }
                if (earlier.stemSide === chord.stemSide) {
                    separateParallelChords(earlier, chord);
                } else if (chord.stemSide === BELOW) {
                    separateOpposedChords(earlier, chord);
                } else {
                    separateOpposedChords(chord, earlier);
                }
            }
        });
    }
}

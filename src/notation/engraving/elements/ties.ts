import type { HeadLayout } from '../../layout/measureLayout';
import { DOT_SPACING } from '../../layout/passes/dots';
import { ABOVE, BELOW, getOppositeSide, type Side, toSide } from '../../layout/staffGeometry';
import type { LineStyle } from '../../model';
import {
    extendChord,
    findChord,
    findHead,
    getBreakX,
    getResumeX,
    listSpanners,
    type PlacedChord,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { drawCurve } from './curves';
import { drawAccidental } from './notes';

const HEAD_GAP = 0.15;
// A tie leaves an outer notehead from above or below it, and an inner one from its side.
const OUTER_OFFSET_Y = 0.62;
const INNER_OFFSET_Y = 0.28;
const OUTER_INSET = 0.25;
const SECOND_DISTANCE = 0.5;
const MIN_HEIGHT = 0.3;
const MAX_HEIGHT = 0.95;
const HEIGHT_PER_LENGTH = 0.075;
const STAFF_LINE_CLEARANCE = 0.2;
const MIN_RESUMED_LENGTH = 1.1;
const OPEN_TIE_LENGTH = 1.5;

interface TieEnd {
    readonly chord: PlacedChord;
    readonly head: HeadLayout;
    /** The tie comes from the previous system, so the note repeats its accidental. */
    readonly isResumed?: true;
}

/** `end` is the tie's other note. A chord that is tied into another voice has no side of its own to keep to. */
function findTieSide({ chord, head }: TieEnd, end?: TieEnd): Side {
    const { heads, voiceSide, stemSide, voice } = chord.layout;
    const offsetFromMiddle = heads.indexOf(head) - (heads.length - 1) / 2;
    const changesVoice = end !== undefined && end.chord.layout.voice.id !== voice.id;
    if ((voiceSide && !changesVoice) || offsetFromMiddle === 0) {
        return voiceSide ?? getOppositeSide(stemSide);
    }
    return offsetFromMiddle < 0 ? ABOVE : BELOW;
}

/** Whether the tie can leave from above or below the notehead, where an articulation may stand. */
function isOuterHead({ chord, head }: TieEnd, side: Side): boolean {
    const { heads, stemSide } = chord.layout;
    const hasArticulation = side !== stemSide && chord.layout.chord.marks?.some(({ kind }) => kind === 'articulation');
    return !hasArticulation && head === heads[side === ABOVE ? 0 : heads.length - 1];
}

/** The head itself, and any head of its chord that is a second away towards `side` and so lies in the tie's path. */
function listHeadsInPath({ chord, head }: TieEnd, side: Side): HeadLayout[] {
    return chord.layout.heads.filter((other) => other === head || side * (other.y - head.y) === SECOND_DISTANCE);
}

function findStartX(end: TieEnd, side: Side, isOuter: boolean): number {
    const { chord, head } = end;
    const { hasStem, stemSide, dotX, heads, width } = chord.layout;
    if (isOuter) {
        const isBlockedByStem = hasStem && stemSide === ABOVE && side === ABOVE;
        return chord.x + head.x + head.width + (isBlockedByStem ? HEAD_GAP : -OUTER_INSET);
    }
    const { dotCount } = chord.layout.chord;
    const isDotInPath = ({ dotY }: HeadLayout): boolean =>
        dotY !== undefined && side * (dotY - head.y) >= 0 && side * (dotY - head.y) <= MAX_HEIGHT + INNER_OFFSET_Y;
    if (dotCount && heads.some(isDotInPath)) {
        return chord.x + dotX + dotCount * DOT_SPACING;
    }
    return chord.x + Math.max(width, ...listHeadsInPath(end, side).map((other) => other.x + other.width)) + HEAD_GAP;
}

/** The left edge of the note's own accidental, and of any other in its chord that reaches `tieY`. */
function findAccidentalX({ chord, head, isResumed }: TieEnd, tieY: number): number | undefined {
    let left: number | undefined;
    for (const other of chord.layout.heads) {
        const sign = isResumed || other.note.accidental ? other.accidental : undefined;
        if (sign && (other === head || (tieY > other.y + sign.top && tieY < other.y + sign.bottom))) {
            left = Math.min(left ?? Infinity, other.accidentalX);
        }
    }
    return left;
}

function findEndX(end: TieEnd, side: Side, isOuter: boolean): number {
    const { chord, head } = end;
    const accidentalX = findAccidentalX(end, head.y + side * (isOuter ? OUTER_OFFSET_Y : INNER_OFFSET_Y));
    if (accidentalX !== undefined) {
        return chord.x + accidentalX - HEAD_GAP;
    }
    if (isOuter) {
        const isBlockedByStem = chord.layout.hasStem && chord.layout.stemSide === BELOW && side === BELOW;
        return chord.x + head.x + (isBlockedByStem ? -HEAD_GAP : OUTER_INSET);
    }
    return chord.x + Math.min(0, ...listHeadsInPath(end, side).map((other) => other.x)) - HEAD_GAP;
}

/** Keeps the crest of the curve off the staff lines. */
function findHeight(length: number, y: number, side: Side, staffHeight: number): number {
    const height = Math.min(MAX_HEIGHT, MIN_HEIGHT + length * HEIGHT_PER_LENGTH);
    const crestY = y + side * height;
    const lineY = Math.round(crestY);
    if (lineY < 0 || lineY > staffHeight || Math.abs(crestY - lineY) >= STAFF_LINE_CLEARANCE) {
        return height;
    }
    const heightToLine = side * (lineY - y);
    return heightToLine + (heightToLine - STAFF_LINE_CLEARANCE >= MIN_HEIGHT ? -1 : 1) * STAFF_LINE_CLEARANCE;
}

/** An end that is given as a number is the x at which the tie hangs in the air. */
function drawTie(note: TieEnd, start: TieEnd | number, end: TieEnd | number, side: Side, lineStyle?: LineStyle): void {
    const isOuter = [start, end].every((candidate) => typeof candidate === 'number' || isOuterHead(candidate, side));
    const left = typeof start === 'number' ? start : findStartX(start, side, isOuter);
    const right = typeof end === 'number' ? end : findEndX(end, side, isOuter);
    const offsetY = side * (isOuter ? OUTER_OFFSET_Y : INNER_OFFSET_Y) * note.chord.layout.scale;
    const from = { x: left, y: note.head.y + offsetY };
    const to = { x: right, y: (typeof end === 'number' ? note : end).head.y + offsetY };
    const height = findHeight(right - left, from.y, side, note.chord.layout.geometry.height);
    const curve = { from, to, side, height };
    drawCurve(note.chord.staff, curve, lineStyle);
    if (isOuter) {
        note.chord.staff.curves.push(curve);
    }
    for (const tieEnd of isOuter ? [start, end] : []) {
        if (typeof tieEnd !== 'number') {
            extendChord(tieEnd.chord, from.y + (side * height) / 2);
        }
    }
}

function drawOpenTie(note: TieEnd, direction: 'before' | 'after'): void {
    const { chord, head } = note;
    if (direction === 'after') {
        drawTie(note, note, chord.x + head.x + head.width + OPEN_TIE_LENGTH, findTieSide(note));
    } else {
        drawTie(note, findEndX(note, ABOVE, false) - OPEN_TIE_LENGTH + HEAD_GAP, note, findTieSide(note));
    }
}

function drawResumedTie(context: SystemContext, end: TieEnd, side: Side, lineStyle: LineStyle | undefined): void {
    if (!end.head.note.accidental) {
        drawAccidental(end.chord, end.head);
    }
    const left = Math.min(getResumeX(context), findEndX(end, side, false) - MIN_RESUMED_LENGTH);
    drawTie(end, left, end, side, lineStyle);
}

function drawTieSpanner(context: SystemContext, part: PlacedPart, tie: SpannerOfKind<'tie'>): void {
    const [start, end] = [tie.start, tie.end].map((point): TieEnd | undefined => {
        const chord = findChord(part, point);
        const head = findHead(chord, point);
        return chord && head && { chord, head };
    });
    const note = start ?? end;
    if (!note) {
        return;
    }
    const side = toSide(tie.placement) ?? findTieSide(note, end);
    if (start && end && start.chord.staff !== end.chord.staff) {
        drawOpenTie(start, 'after');
        drawOpenTie(end, 'before');
    } else if (start && end) {
        drawTie(start, start, end, side, tie.lineStyle);
    } else if (start && tie.end.position > context.lastMeasure) {
        drawTie(start, start, getBreakX(context), side, tie.lineStyle);
    } else if (end && tie.start.position < context.firstMeasure) {
        drawResumedTie(context, { ...end, isResumed: true }, side, tie.lineStyle);
    }
}

export function drawTies(context: SystemContext, part: PlacedPart): void {
    for (const tie of listSpanners(part, 'tie')) {
        drawTieSpanner(context, part, tie);
    }
    for (const { chords } of part.measures) {
        for (const chord of chords) {
            for (const head of chord.layout.heads) {
                if (head.note.openTie) {
                    drawOpenTie({ chord, head }, head.note.openTie);
                }
            }
        }
    }
}

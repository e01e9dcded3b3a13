import type { SyllableLayout } from '../../layout/measureLayout';
import { BELOW, type Side } from '../../layout/staffGeometry';
import type { SpannerPoint } from '../../model';
import type { StaffCanvas } from '../staffCanvas';
import {
    findChord,
    findPointX,
    getBreakX,
    getResumeX,
    type PlacedChord,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';

export const HYPHEN_LENGTH = 0.55;
const CONTINUATION_LENGTH = 1.3;
export const EXTENDER_GAP = 0.2;

export interface PlacedSyllable {
    readonly layout: SyllableLayout;
    readonly chord: PlacedChord;
    readonly left: number;
    readonly right: number;
}

export interface Connector {
    readonly kind: 'lyricHyphen' | 'lyricExtender';
    readonly left: number;
    readonly right: number;
}

/** One verse on one side of a staff. */
export interface LyricLine {
    readonly staff: StaffCanvas;
    readonly side: Side;
    readonly order: number;
    readonly syllables: PlacedSyllable[];
    readonly connectors: Connector[];
}

function getLine(lines: LyricLine[], staff: StaffCanvas, side: Side, order: number): LyricLine {
    let line = lines.find((other) => other.staff === staff && other.side === side && other.order === order);
    if (!line) {
        line = { staff, side, order, syllables: [], connectors: [] };
        lines.push(line);
    }
    return line;
}

function collectLines(part: PlacedPart): LyricLine[] {
    const lines: LyricLine[] = [];
    for (const { measure, layout: partLayout, chords } of part.measures) {
        for (const layout of chords.length > 0 ? partLayout.syllables : []) {
            const left = measure.columnXs[layout.chord.column] + layout.x;
            const line = getLine(lines, part.staves[layout.chord.voice.staffIndex], layout.side, layout.line);
            line.syllables.push({ layout, chord: chords[layout.chord.index], left, right: left + layout.width });
        }
    }
    lines.forEach((line) => line.syllables.sort((first, second) => first.left - second.left));
    return lines;
}

function addConnector(
    context: SystemContext,
    part: PlacedPart,
    lines: LyricLine[],
    spanner: SpannerOfKind<Connector['kind']>,
): void {
    const findSyllable = (point: SpannerPoint): { line: LyricLine; syllable: PlacedSyllable } | undefined => {
        const chord = findChord(part, point)?.layout.chord;
        for (const line of chord ? lines : []) {
            const syllable = line.syllables.find(
                ({ layout }) => layout.chord.chord === chord && layout.verseIndex === spanner.verseIndex,
            );
            if (syllable) {
                return { line, syllable };
            }
        }
        return undefined;
    };
    const start = findSyllable(spanner.start);
    const end = spanner.kind === 'lyricHyphen' ? findSyllable(spanner.end) : undefined;
    const line =
        (start ?? end)?.line ?? getLine(lines, part.staves[spanner.start.staffIndex], BELOW, spanner.verseIndex);
    const endChord = findChord(part, spanner.end);
    const ownRight =
        end?.syllable.left ?? (endChord ? endChord.x + endChord.layout.width : findPointX(context, spanner.end));
    const left = start?.syllable.right ?? Math.min(getResumeX(context), ownRight - CONTINUATION_LENGTH);
    const nextLeft = line.syllables.find((syllable) => syllable.left >= left)?.left ?? Infinity;
    const breakRight = Math.max(getBreakX(context), left + HYPHEN_LENGTH + EXTENDER_GAP);
    const right = spanner.end.position > context.lastMeasure ? breakRight : ownRight;
    line.connectors.push({ kind: spanner.kind, left, right: Math.min(right, nextLeft) });
}

/** The syllables, hyphens and melisma lines of a part, positioned horizontally and sorted into verses. */
export function listLyricLines(context: SystemContext, part: PlacedPart): LyricLine[] {
    const lines = collectLines(part);
    for (const spanner of part.spanners) {
        if (spanner.kind === 'lyricHyphen' || spanner.kind === 'lyricExtender') {
            addConnector(context, part, lines, spanner);
        }
    }
    return lines;
}

import type { ElementBox, ElementKind, EngravedSystem } from '../../src/notation/engraving/engravedSystem';
import { createScoreLayout, DEFAULT_STAFF_SPACE_PX, listAllSystems } from '../../src/notation/layout/scoreLayout';
import type { Score } from '../../src/notation/model';
import { listMeasures } from '../score/inspect';

// Staff spaces; boxes that only touch do not overlap.
const TOLERANCE = 0.01;
const TEXT_KINDS: ReadonlySet<ElementKind> = new Set(['lyric', 'chordSymbol', 'dynamic', 'direction']);

function describeElement({ kind, part, measure, noteIndex, x, y }: ElementBox): string {
    const note = noteIndex === undefined ? '' : ` noteIndex=${noteIndex}`;
    return `${kind}(part=${part} measure=${measure}${note} x=${x.toFixed(1)} y=${y.toFixed(1)})`;
}

function isInside(element: ElementBox, system: EngravedSystem): boolean {
    return (
        element.x >= -TOLERANCE &&
        element.y >= -TOLERANCE &&
        element.x + element.width <= system.width + TOLERANCE &&
        element.y + element.height <= system.height + TOLERANCE
    );
}

function doOverlap(first: ElementBox, second: ElementBox): boolean {
    return (
        Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x) > TOLERANCE &&
        Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y) > TOLERANCE
    );
}

function checkSystem(system: EngravedSystem, widthPx: number): string[] {
    const { elements, displayList, firstMeasure } = system;
    const faults = elements
        .filter((element) => !isInside(element, system))
        .map((element) => `${describeElement(element)} is outside its system`);
    if (!(system.width * system.staffSpacePx <= widthPx + TOLERANCE * system.staffSpacePx)) {
        faults.push(`the system at measure=${firstMeasure} is wider than the screen`);
    }
    if (displayList.paths.some((path) => /NaN|Infinity|undefined/.test(path.data))) {
        faults.push(`the system at measure=${firstMeasure} has a path with a coordinate that is not a number`);
    }
    const texts = elements.filter((element) => TEXT_KINDS.has(element.kind));
    const obstacles = [...texts, ...elements.filter((element) => element.kind === 'notehead')];
    texts.forEach((text, textIndex) => {
        for (const other of obstacles.slice(textIndex + 1)) {
            if (doOverlap(text, other)) {
                faults.push(`${describeElement(text)} overlaps ${describeElement(other)}`);
            }
        }
    });
    return faults;
}

function formatNoteKey(partId: string, position: number, noteIndex: number | undefined): string {
    return `part=${partId} measure=${position} noteIndex=${noteIndex}`;
}

/** Whether each note must be drawn. A note under a slash or repeat sign, or without a head, may be. */
function listNotes(score: Score, partIds: readonly string[] | undefined): Map<string, boolean> {
    const notes = new Map<string, boolean>();
    for (const { partId, position, measure, chords } of listMeasures(score, partIds)) {
        for (const chord of chords) {
            const isReplaced = measure.styles?.some((style) => style.staffIndex === chord.staffIndex);
            for (const note of chord.notes.filter(({ isHidden }) => !isHidden)) {
                notes.set(
                    formatNoteKey(partId, position, note.noteIndex),
                    !isReplaced && note.notehead?.shape !== 'none',
                );
            }
        }
    }
    return notes;
}

function checkNoteCounts(notes: ReadonlyMap<string, boolean>, drawCounts: ReadonlyMap<string, number>): string[] {
    return [...new Set([...notes.keys(), ...drawCounts.keys()])].flatMap((key) => {
        const drawCount = drawCounts.get(key) ?? 0;
        const isCorrect = notes.has(key) && (drawCount === 1 || (drawCount === 0 && !notes.get(key)));
        return isCorrect ? [] : `note ${key} is drawn ${drawCount} times`;
    });
}

/** The faults of `score` laid out at `widthPx`: lost measures or notes, elements out of bounds, and overprinted text. */
export function checkLayout(score: Score, widthPx: number, partIds?: readonly string[]): string[] {
    const layout = createScoreLayout(score, { widthPx, staffSpacePx: DEFAULT_STAFF_SPACE_PX, partIds });
    const drawCounts = new Map<string, number>();
    const faults: string[] = [];
    let nextPosition = 1;
    for (const range of listAllSystems(layout)) {
        if (range.firstMeasure !== nextPosition) {
            faults.push(`a system starts at measure=${range.firstMeasure}, expected ${nextPosition}`);
        }
        nextPosition = range.lastMeasure + 1;
        const system = layout.engraveSystem(range);
        faults.push(...checkSystem(system, widthPx));
        for (const { kind, part, measure, noteIndex } of system.elements) {
            if (kind === 'notehead' && noteIndex !== undefined) {
                const key = formatNoteKey(part, measure, noteIndex);
                drawCounts.set(key, (drawCounts.get(key) ?? 0) + 1);
            }
        }
    }
    if (nextPosition !== score.header.measures.length + 1) {
        faults.push(`the last system ends at measure=${nextPosition - 1}`);
    }
    return [...faults, ...checkNoteCounts(listNotes(score, partIds), drawCounts)];
}

import type { ScoreHeader } from '../../notation/model';

/**
 * The position of the measure with this printed number, or else of this rehearsal mark. Numbers restart in each
 * movement, so the movement that holds `currentMeasure` is preferred.
 */
export function findMeasureByName(header: ScoreHeader, name: string, currentMeasure: number): number | null {
    const isMatch = (text: string): boolean => text.trim().toLowerCase() === name.trim().toLowerCase();
    const byLabel = header.measures.flatMap(({ label }, index) => (isMatch(label) ? [index + 1] : []));
    const byMark = header.rehearsalMarks.filter(({ text }) => isMatch(text)).map(({ position }) => position);
    const positions = byLabel.length > 0 ? byLabel : byMark;
    return positions.find((position) => position >= findMovementStart(header, currentMeasure)) ?? positions[0] ?? null;
}

/** The nearest measure at or before `measure` where the numbering starts again. */
function findMovementStart({ measures }: ScoreHeader, measure: number): number {
    const isRestart = (index: number): boolean =>
        Number(measures[index].label) <= 1 && Number(measures[index - 1].label) > 1;
    let index = measure - 1;
    while (index > 0 && !isRestart(index)) {
        index -= 1;
    }
    return index + 1;
}

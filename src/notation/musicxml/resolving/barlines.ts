import type { Ending, MeasureSummary } from '../../model';
import type { Draft } from '../../model/draft';
import type { BarlineDraft, EndingMark, PartDraft } from '../reading/drafts';

type Summary = Draft<MeasureSummary>;

const DEFAULT_REPEAT_COUNT = 2;

/** A barline may be written on either of the two measures that it separates. */
function applyBarline(barline: BarlineDraft, summaries: Summary[], index: number): void {
    const isLeft = barline.location === 'left';
    const before: Summary | undefined = summaries[isLeft ? index - 1 : index];
    const after: Summary | undefined = summaries[isLeft ? index : index + 1];
    if (barline.style && barline.style !== 'regular') {
        summaries[index][isLeft ? 'leftBarline' : 'rightBarline'] ??= barline.style;
    }
    if (after && barline.repeat === 'forward') {
        after.startsRepeat = true;
    }
    if (before && barline.repeat === 'backward') {
        before.repeatCount ??= barline.repeatCount ?? DEFAULT_REPEAT_COUNT;
        before.repeatsAfterJump ||= barline.repeatsAfterJump || undefined;
    }
    if (before && barline.hasFermata) {
        before.hasBarlineFermata = true;
    }
}

/** An ending without a stop runs to the repeat sign before the next ending, or covers one measure. */
function closeUnfinishedEnding(ending: Draft<Ending>, summaries: readonly Summary[], lastPosition: number): void {
    const repeatOffset = summaries.slice(ending.first - 1, lastPosition).findIndex((summary) => summary.repeatCount);
    ending.last = ending.first + Math.max(repeatOffset, 0);
    ending.isClosed = repeatOffset >= 0;
}

/** An ending without a number is the first, or the one after the ending that it directly follows. */
function createEnding(mark: EndingMark, position: number, previous: Ending | undefined): Draft<Ending> {
    const previousPass = previous?.last === position - 1 ? Math.max(...previous.numbers) : 0;
    const numbers = mark.numbers.length > 0 ? [...mark.numbers] : [previousPass + 1];
    return { first: position, last: position, numbers, text: mark.text ?? `${numbers.join(', ')}.`, isClosed: false };
}

function listEndings(part: PartDraft, summaries: readonly Summary[]): Draft<Ending>[] {
    const endings: Draft<Ending>[] = [];
    let openEnding: Draft<Ending> | undefined;
    part.measures.forEach((measure, index) => {
        const position = index + 1;
        for (const { ending: mark, location } of measure.barlines) {
            if (!mark) {
                continue;
            }
            const isCovered = (endings.at(-1)?.last ?? 0) >= position;
            if (!isCovered && (mark.type === 'start' || (!openEnding && location === 'right'))) {
                if (openEnding) {
                    closeUnfinishedEnding(openEnding, summaries, position - 1);
                }
                openEnding = createEnding(mark, position, endings.at(-1));
                endings.push(openEnding);
            }
            if (openEnding && mark.type !== 'start') {
                openEnding.last = Math.max(location === 'left' ? position - 1 : position, openEnding.first);
                openEnding.isClosed = mark.type === 'stop';
                openEnding = undefined;
            }
        }
    });
    if (openEnding) {
        closeUnfinishedEnding(openEnding, summaries, openEnding.first);
    }
    return endings;
}

/** Merges the barlines of all parts into `summaries`. Endings come from the first part that has any. */
export function applyBarlines(parts: readonly PartDraft[], summaries: Summary[]): void {
    for (const part of parts) {
        part.measures.forEach((measure, index) => {
            measure.barlines.forEach((barline) => applyBarline(barline, summaries, index));
        });
    }
    const endingPart = parts.find((part) =>
        part.measures.some((measure) => measure.barlines.some((barline) => barline.ending)),
    );
    for (const ending of endingPart ? listEndings(endingPart, summaries) : []) {
        summaries.slice(ending.first - 1, ending.last).forEach((summary) => (summary.ending = ending));
    }
}

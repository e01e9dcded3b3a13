import type { MeasureRange, MeasureSummary, PartMeasure, Voice } from '../../model';
import { getMeterDuration } from '../../model/time';
import type { MeasureDraft } from '../reading/drafts';

// Exporters spell a silent measure with up to this many rests. More show a rhythm, and stay as they are.
const MAX_FOLDED_REST_COUNT = 3;

function isPlainRest({ chords }: Voice): boolean {
    const isUnmarked = chords.every((chord) => chord.rest && !chord.marks && !chord.lyrics);
    return isUnmarked && chords.filter((chord) => !chord.rest?.isHidden).length <= MAX_FOLDED_REST_COUNT;
}

function isSilent(measure: PartMeasure, summary: MeasureSummary): boolean {
    return (
        !(measure.directions ?? measure.chordSymbols ?? measure.spanners ?? measure.innerBarlines ?? measure.styles) &&
        measure.voices.every(isPlainRest) &&
        !measure.changes?.some((change) => change.onset > 0) &&
        !summary.systemDirections?.some((direction) => direction.onset > 0 || direction.role === 'jump') &&
        !summary.isImplicit &&
        summary.duration === (getMeterDuration(measure.staves[0].time) ?? summary.duration)
    );
}

function continuesRest(measure: PartMeasure, summary: MeasureSummary, previous: MeasureSummary): boolean {
    return (
        !(measure.changes ?? summary.systemDirections ?? summary.leftBarline ?? summary.startsRepeat) &&
        !(previous.rightBarline ?? previous.repeatCount ?? previous.hasBarlineFermata) &&
        summary.ending === previous.ending &&
        summary.duration === previous.duration
    );
}

/** The measure indices at which the file's own multi-measure rests start or have ended. They show the phrases. */
function listFileBreaks(drafts: readonly MeasureDraft[]): Set<number> {
    return new Set(
        drafts.flatMap(({ multipleRestCount }, index) => (multipleRestCount ? [index, index + multipleRestCount] : [])),
    );
}

export function findRestRanges(
    drafts: readonly MeasureDraft[],
    measures: readonly PartMeasure[],
    summaries: readonly MeasureSummary[],
): MeasureRange[] {
    const fileBreaks = listFileBreaks(drafts);
    const ranges: { first: number; last: number }[] = [];
    measures.forEach((measure, index) => {
        if (isSilent(measure, summaries[index])) {
            const range = ranges.at(-1);
            if (
                range?.last === index &&
                !fileBreaks.has(index) &&
                continuesRest(measure, summaries[index], summaries[index - 1])
            ) {
                range.last++;
            } else {
                ranges.push({ first: index + 1, last: index + 1 });
            }
        }
    });
    return ranges.filter((range) => range.last > range.first);
}

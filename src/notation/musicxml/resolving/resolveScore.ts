import { SEMITONES_PER_OCTAVE } from '../../model';
import type { KeySignature, MeasureSummary, RehearsalMark, Score, ScoreHeader } from '../../model';
import { getIntervalFifths } from '../../model/intervals';
import { assertMeasureExists } from '../../model/score';
import { scaleProgress } from '../../slicedTask';
import type { SlicedTask } from '../../slicedTask';
import type { PartDraft } from '../reading/drafts';
import type { Credits } from '../reading/readCredits';
import type { PartList } from '../reading/readPartList';
import { summarizeMeasures } from './measureSummaries';
import { resolvePart } from './resolvePart';
import type { ResolvedPart } from './resolvePart';

/** What a file says before its first measure. */
export interface FileHeader {
    readonly credits: Credits;
    readonly partList: PartList;
    /** The exporter states that it writes every beam, so notes without one have flags. */
    readonly declaresBeams: boolean;
}

const DEFAULT_TEMPO_BPM = 120;
const SUMMARY_PROGRESS = 0.1;
const MAX_KEY_FIFTHS = 7;

/** Read from a concert-pitch part when there is one, since horns and timpani are often written without a key. */
function findConcertKey(parts: readonly ResolvedPart[]): KeySignature {
    const staves = parts
        .filter(({ part }) => !part.isPercussion)
        .map(({ measures }) => measures[0].staves[0])
        .filter((staff) => staff.clef.sign !== 'percussion');
    const concertStaves = staves.filter((staff) => (staff.transposition?.semitones ?? 0) % SEMITONES_PER_OCTAVE === 0);
    const staff = concertStaves.find(({ key }) => key.fifths !== 0) ?? concertStaves[0] ?? staves[0];
    if (!staff?.transposition) {
        return staff?.key ?? { fifths: 0 };
    }
    const fifths = staff.key.fifths + getIntervalFifths(staff.transposition);
    const correction = Math.abs(fifths) > MAX_KEY_FIFTHS ? Math.sign(fifths) * SEMITONES_PER_OCTAVE : 0;
    return { ...staff.key, fifths: fifths - correction };
}

function listRehearsalMarks(summaries: readonly MeasureSummary[]): RehearsalMark[] {
    return summaries.flatMap((summary, index) =>
        (summary.systemDirections ?? [])
            .flatMap((direction) => direction.items)
            .flatMap((item) => (item.kind === 'rehearsal' ? [{ text: item.text, position: index + 1 }] : [])),
    );
}

/** Builds the score from the drafts of the parts in `file.partList`, in the same order. The drafts are consumed. */
export function* resolveScore(file: FileHeader, drafts: readonly PartDraft[]): SlicedTask<Score> {
    const summaries = yield* scaleProgress(summarizeMeasures(drafts), 0, SUMMARY_PROGRESS);
    const facts = { summaries, hasBeams: file.declaresBeams || drafts.some((draft) => draft.hasBeams) };
    const getProgress = (index: number): number => SUMMARY_PROGRESS + ((1 - SUMMARY_PROGRESS) * index) / drafts.length;
    const parts: ResolvedPart[] = [];
    for (const [index, draft] of drafts.entries()) {
        const task = resolvePart(file.partList.parts[index].identity, draft, facts);
        parts.push(yield* scaleProgress(task, getProgress(index), getProgress(index + 1)));
    }
    const firstTempo = summaries.find((summary) => summary.tempos)?.tempos?.[0];
    return createScore(
        {
            ...file.credits,
            parts: parts.map(({ part }) => part),
            partGroups: file.partList.groups,
            measures: summaries,
            rehearsalMarks: listRehearsalMarks(summaries),
            key: findConcertKey(parts),
            writtenTempoBpm: Math.round(firstTempo?.bpm ?? DEFAULT_TEMPO_BPM),
            undrawnFeatures: [...new Set(drafts.flatMap((draft) => [...draft.undrawnFeatures]))].sort(),
        },
        parts,
    );
}

/** Separate from `resolveScore` so that the closure does not retain the drafts or the file's text. */
function createScore(header: ScoreHeader, parts: readonly ResolvedPart[]): Score {
    return {
        header,
        getPartMeasure(partIndex, position) {
            assertMeasureExists(header, partIndex, position);
            return parts[partIndex].measures[position - 1];
        },
    };
}

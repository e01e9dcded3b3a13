import type { MeasureSummary, Part, PartMeasure } from '../../model';
import { addRequiredAccidentals } from '../../model/accidentals';
import type { Draft } from '../../model/draft';
import { omitIfEmpty } from '../../model/draft';
import { getMeterDuration } from '../../model/time';
import type { SlicedTask } from '../../slicedTask';
import { createMeasureDraft } from '../reading/drafts';
import type { MeasureDraft, PartDraft } from '../reading/drafts';
import { parseGroupSymbol } from '../reading/readPartList';
import type { PartIdentity } from '../reading/readPartList';
import { joinBeamsAcrossBarlines } from './crossBarlineBeams';
import { connectLyrics, createLyricTracker, finishLyrics } from './lyricLines';
import { findRestRanges } from './restRanges';
import type { SpannerList } from './spannerList';
import { finishSpanners, pairSpannerMarks } from './spanners';
import type { SpannerTracker } from './spanners';
import { findSingleLineNumber, resolveStaffPositions } from './staffPositions';
import { createStaffTracker, resolveStaffStates } from './staffStates';
import type { StaffTracker } from './staffStates';
import { connectTies } from './ties';
import type { TieTracker } from './ties';
import { sortByOnset } from './timedItems';
import { resolveVoices } from './voices';

export interface ResolvedPart {
    readonly part: Part;
    readonly measures: readonly PartMeasure[];
}

export interface ScoreFacts {
    readonly summaries: readonly MeasureSummary[];
    /** False when the file leaves beaming to the reader. */
    readonly hasBeams: boolean;
}

function createMeasure(
    part: PartDraft,
    draft: MeasureDraft,
    position: number,
    staffTracker: StaffTracker,
    facts: ScoreFacts,
): Draft<PartMeasure> {
    const { duration, isImplicit } = facts.summaries[position - 1];
    const { staves, changes, styles } = resolveStaffStates(staffTracker, draft.attributeChanges, position, duration);
    const { time } = staves[0];
    const isPickup = position === 1 || isImplicit;
    const pickupOffset = isPickup ? Math.max((getMeterDuration(time) ?? 0) - duration, 0) : 0;
    return {
        staves,
        changes,
        voices: resolveVoices(draft.voices, {
            duration,
            beaming: facts.hasBeams ? undefined : { time, pickupOffset },
            hasTupletMarks: part.hasTupletMarks,
            hasSlashNoteheads: staffTracker.hasSlashNoteheads,
            changes,
        }),
        directions: sortByOnset(draft.directions, duration),
        chordSymbols: sortByOnset(draft.chordSymbols, duration),
        innerBarlines: omitIfEmpty(draft.innerBarlines.filter((barline) => barline.onset < duration)),
        styles,
        dynamicChanges: sortByOnset(draft.dynamicChanges, duration),
    };
}

/** Turns a part's drafts into self-contained measures. The drafts are consumed. */
export function* resolvePart(identity: PartIdentity, part: PartDraft, facts: ScoreFacts): SlicedTask<ResolvedPart> {
    const { summaries } = facts;
    const drafts = summaries.map((summary, index) => part.measures[index] ?? createMeasureDraft(summary.label, false));
    const measures: Draft<PartMeasure>[] = [];
    const list: SpannerList = { measures, nextId: 0 };
    const staffTracker = createStaffTracker(part.staffCount);
    const spannerTracker: SpannerTracker = { list, summaries, openStarts: new Map(), unpairedStops: new Map() };
    const tieTracker: TieTracker = { list, openTies: [], measureTime: 0 };
    const lyricTracker = createLyricTracker(list, drafts);

    let velocity: number | undefined;
    for (const [index, draft] of drafts.entries()) {
        const position = index + 1;
        const measure = createMeasure(part, draft, position, staffTracker, facts);
        measure.velocity = velocity;
        velocity = measure.dynamicChanges?.at(-1)?.velocity ?? velocity;
        measures.push(measure);
        pairSpannerMarks(spannerTracker, draft.spannerMarks, position);
        connectTies(tieTracker, draft, position, summaries[index].duration);
        connectLyrics(lyricTracker, draft, position);
        yield position / drafts.length / 2;
    }
    finishSpanners(spannerTracker);
    finishLyrics(lyricTracker);

    // Positions depend on octave shifts, which are known only once their stops have been read.
    const singleLineNumber = findSingleLineNumber(part);
    for (const [index, measure] of measures.entries()) {
        resolveStaffPositions(drafts[index], { measure, position: index + 1, singleLineNumber });
        addRequiredAccidentals(measure);
        yield (1 + index / measures.length) / 2;
    }
    if (part.hasBeams) {
        joinBeamsAcrossBarlines(drafts, measures);
    }

    return {
        part: {
            ...identity,
            staffCount: part.staffCount,
            staffSymbol: parseGroupSymbol(part.staffSymbol),
            isPercussion: (part.hasUnpitchedNotes && !part.hasPitchedNotes) || undefined,
            transpositionSemitones: measures[0].staves[0].transposition?.semitones ?? 0,
            verses: lyricTracker.verses,
            restRanges: findRestRanges(drafts, measures, summaries),
        },
        measures,
    };
}

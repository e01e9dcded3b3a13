import type { Direction, DirectionItem, MeasureSummary, TempoChange, TimeSignature } from '../../model';
import type { Draft } from '../../model/draft';
import { getMeterDuration, snapTime } from '../../model/time';
import type { SlicedTask } from '../../slicedTask';
import type { MeasureDraft, PartDraft } from '../reading/drafts';
import { applyBarlines } from './barlines';
import { getVoiceEnd, restoreMissingBackups } from './missingBackups';
import { mergeNavigation, resolveNavigation } from './navigation';
import { sortByOnset } from './timedItems';
import { isWholeMeasureRest } from './voices';

const UNMETERED_DURATION = 4;

/**
 * Whole-measure rests and `forward` elements only fill a measure, so they cannot stretch it past its meter. In a
 * pickup, exporters often give such a rest the meter's full length.
 */
function computeDuration(drafts: readonly MeasureDraft[], meterDuration: number | null, isPickup: boolean): number {
    let contentEnd = 0;
    let restEnd = 0;
    let forwardEnd = 0;
    for (const draft of drafts) {
        forwardEnd = Math.max(forwardEnd, draft.forwardEnd);
        for (const voice of draft.voices) {
            if (isWholeMeasureRest(voice)) {
                restEnd = Math.max(restEnd, getVoiceEnd(voice));
            } else {
                contentEnd = Math.max(contentEnd, getVoiceEnd(voice));
            }
        }
    }
    const fillEnd = isPickup && contentEnd > 0 ? forwardEnd : Math.max(restEnd, forwardEnd);
    const duration = snapTime(Math.max(contentEnd, Math.min(fillEnd, meterDuration ?? fillEnd)));
    return duration || (meterDuration ?? UNMETERED_DURATION);
}

function describeItem(item: DirectionItem): string {
    return 'text' in item ? `${item.kind}:${item.text.replace(/[\s.]/g, '').toLowerCase()}` : JSON.stringify(item);
}

/**
 * Parts repeat the same marks, not always at the same beat or in full. An item is kept unless an earlier part has
 * it, or its own part already has it at that onset.
 */
function mergeSystemDirections(drafts: readonly MeasureDraft[]): Draft<Direction>[] {
    const sources = new Map<string, { draft: MeasureDraft; onsets: Set<number> }>();
    return drafts.flatMap((draft) =>
        draft.systemDirections.flatMap((direction) => {
            const items = direction.items.filter((item) => {
                const description = describeItem(item);
                const source = sources.get(description) ?? { draft, onsets: new Set<number>() };
                const isNew = source.draft === draft && !source.onsets.has(direction.onset);
                source.onsets.add(direction.onset);
                sources.set(description, source);
                return isNew;
            });
            return items.length > 0 ? [{ ...direction, items }] : [];
        }),
    );
}

/** At one onset, the last tempo of the first part that has any wins. */
function mergeTempos(drafts: readonly MeasureDraft[]): TempoChange[] {
    const tempos = [...drafts].reverse().flatMap((draft) => draft.tempos);
    return [...new Map(tempos.map((tempo) => [tempo.onset, tempo])).values()];
}

function findOpeningTime(drafts: readonly MeasureDraft[]): TimeSignature | undefined {
    for (const draft of drafts) {
        const time = draft.attributeChanges.find((change) => change.time && change.onset === 0)?.time;
        if (time) {
            return time;
        }
    }
    return undefined;
}

/** Computes what the parts share in each measure. */
export function* summarizeMeasures(parts: readonly PartDraft[]): SlicedTask<MeasureSummary[]> {
    const measureCount = Math.max(...parts.map((part) => part.measures.length));
    const summaries: Draft<MeasureSummary>[] = [];
    let time: TimeSignature | undefined;
    let trailingTime: TimeSignature | undefined;
    for (let index = 0; index < measureCount; index++) {
        const drafts = parts.map((part) => part.measures[index]).filter(Boolean);
        const [{ label, isImplicit, attributeChanges }] = drafts;
        const previousTime = time;
        time = findOpeningTime(drafts) ?? trailingTime ?? time;
        trailingTime = attributeChanges.findLast((change) => change.time && change.onset > 0)?.time;
        const hasNewTime = time !== previousTime && JSON.stringify(time) !== JSON.stringify(previousTime);
        const meterDuration = getMeterDuration(time);
        drafts.forEach((draft) => restoreMissingBackups(draft, meterDuration));
        const duration = computeDuration(drafts, meterDuration, isImplicit || index === 0);
        summaries.push({
            label,
            duration,
            isImplicit: isImplicit || undefined,
            time: hasNewTime ? time : undefined,
            navigation: mergeNavigation(drafts),
            tempos: sortByOnset(mergeTempos(drafts), duration),
            systemDirections: sortByOnset(mergeSystemDirections(drafts), duration),
        });
        yield index / measureCount;
    }
    applyBarlines(parts, summaries);
    resolveNavigation(summaries);
    return summaries;
}

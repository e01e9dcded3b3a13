import type { MeasureSummary, Navigation } from '../../model';
import type { Draft } from '../../model/draft';
import type { MeasureDraft } from '../reading/drafts';

type Summary = Draft<MeasureSummary>;

/** Combines the jumps that the parts of one measure give. */
export function mergeNavigation(drafts: readonly MeasureDraft[]): Draft<Navigation> | undefined {
    const entries = drafts.flatMap((draft) => Object.entries(draft.navigation));
    const definedEntries = entries.filter(([, value]) => value !== undefined);
    return definedEntries.length > 0 ? Object.fromEntries(definedEntries.reverse()) : undefined;
}

function findSignOnset(summary: Summary, kind: 'segno' | 'coda'): number | undefined {
    return summary.systemDirections?.find((direction) => direction.items.some((item) => item.kind === kind))?.onset;
}

/**
 * A coda sign marks both where to leave and where to arrive. Without "To Coda" words, one that precedes the D.C. or
 * D.S. is the point of leaving, at the nearer barline.
 */
function inferToCoda(summaries: readonly Summary[]): void {
    const jumpIndex = summaries.findIndex(({ navigation }) => navigation?.daCapo ?? navigation?.dalSegno !== undefined);
    const signIndex = summaries.findIndex(({ navigation }) => navigation?.coda !== undefined);
    const { navigation } = summaries[signIndex] ?? {};
    const hasToCoda = summaries.some((summary) => summary.navigation?.toCoda !== undefined);
    if (!navigation || hasToCoda || signIndex > jumpIndex) {
        return;
    }
    const summary = summaries[signIndex];
    const isAtStart = (findSignOnset(summary, 'coda') ?? 0) < summary.duration / 2 && signIndex > 0;
    const departure = isAtStart ? summaries[signIndex - 1] : summary;
    navigation.coda = undefined;
    departure.navigation = { ...departure.navigation, toCoda: '' };
}

/** A sign on the closing barline of a measure marks the start of the next one. */
function moveTrailingSigns(summaries: readonly Summary[]): void {
    for (let index = summaries.length - 2; index >= 0; index--) {
        const summary = summaries[index];
        const { navigation } = summary;
        for (const kind of navigation ? (['segno', 'coda'] as const) : []) {
            if (navigation?.[kind] !== undefined && findSignOnset(summary, kind) === summary.duration) {
                summaries[index + 1].navigation = { ...summaries[index + 1].navigation, [kind]: navigation[kind] };
                navigation[kind] = undefined;
            }
        }
    }
}

export function resolveNavigation(summaries: readonly Summary[]): void {
    for (const { navigation } of summaries) {
        if (navigation?.toCoda !== undefined) {
            navigation.coda = undefined;
        }
    }
    inferToCoda(summaries);
    moveTrailingSigns(summaries);
}

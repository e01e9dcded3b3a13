import type { ComponentProps, ReactElement } from 'react';
import { useMeasureLabels } from '../../hooks/ensemble/useMeasureLabels';
import type { SetlistEntry } from '../../services/setlists/setlistQueries';
import { ProgrammeCard } from './ProgrammeCard';
import { formatTransposition, joinDetails } from './ensembleText';

interface SetlistEntryCardProps extends Omit<ComponentProps<typeof ProgrammeCard>, 'score' | 'detail'> {
    readonly entry: SetlistEntry;
}

/** "From m. 7 · Up 2 semitones · Skip the introduction". */
export function useEntryDetail({ score, startMeasure, transposeSemitones, note }: SetlistEntry): string {
    const startLabel = useMeasureLabels(startMeasure > 1 ? score : null).data?.[startMeasure - 1];
    return joinDetails(
        startLabel && `From m. ${startLabel}`,
        transposeSemitones !== null && formatTransposition(transposeSemitones),
        note,
    );
}

export function SetlistEntryCard({ entry, ...cardProps }: SetlistEntryCardProps): ReactElement {
    return <ProgrammeCard {...cardProps} score={entry.score} detail={useEntryDetail(entry)} />;
}

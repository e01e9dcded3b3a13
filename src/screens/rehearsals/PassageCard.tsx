import type { ComponentProps, ReactElement } from 'react';
import { ProgrammeCard } from '../../components/ensemble/ProgrammeCard';
import { joinDetails } from '../../components/ensemble/ensembleText';
import { useMeasureLabels } from '../../hooks/ensemble/useMeasureLabels';
import type { MeasureSpan, Passage } from '../../services/rehearsals/rehearsalQueries';

interface PassageCardProps extends Omit<ComponentProps<typeof ProgrammeCard>, 'score' | 'detail'> {
    readonly passage: Passage;
}

function formatSpan({ startMeasure, endMeasure }: MeasureSpan, labels: readonly string[]): string {
    const [first, last] = [labels[startMeasure - 1], labels[endMeasure - 1]];
    return startMeasure === endMeasure ? `Measure ${first}` : `Measures ${first}–${last}`;
}

export function PassageCard({ passage: { item, score, span }, ...cardProps }: PassageCardProps): ReactElement {
    const labels = useMeasureLabels(span && score).data;
    return (
        <ProgrammeCard
            {...cardProps}
            score={score}
            detail={joinDetails(span && labels && formatSpan(span, labels), item.note)}
        />
    );
}

import type { ReactElement, Ref } from 'react';
import { useAnnotationIndex } from '../../hooks/viewer/useAnnotationIndex';
import { useDeferredWhile } from '../../hooks/viewer/useDeferredWhile';
import { useOpenScore, type ReadyScore } from '../../hooks/viewer/useOpenScore';
import { MeasureTint } from './MeasureTint';
import { ScoreUnavailable } from './ScoreUnavailable';
import { ScoreView } from './ScoreView';
import type { ScoreInsets, ScoreViewHandle, ScoreViewListeners } from './scoreViewTypes';
import { useScoreScroll } from './useScoreScroll';

interface ReadOnlyScoreProps extends ScoreViewListeners {
    /** Null until the score is ready. */
    readonly ref?: Ref<ScoreViewHandle>;
    readonly startMeasure?: number;
    readonly insets: ScoreInsets;
}

interface AnnotatedScoreProps extends ReadOnlyScoreProps {
    readonly scoreId: string;
    readonly transposeSemitones: number;
}

/** A read-only score with its annotations, in the remembered parts and staff size. */
export function AnnotatedScore({ scoreId, transposeSemitones, ...viewProps }: AnnotatedScoreProps): ReactElement {
    const score = useOpenScore(scoreId, transposeSemitones);
    if (score.status !== 'ready') {
        return <ScoreUnavailable score={score} />;
    }
    return <ReadOnlyScore key={scoreId + score.record.xmlBlobKey} score={score} {...viewProps} />;
}

function ReadOnlyScore({
    score,
    startMeasure = 1,
    ...viewProps
}: ReadOnlyScoreProps & { readonly score: ReadyScore }): ReactElement {
    const scroll = useScoreScroll();
    // An annotation that arrives during a performance must not move the systems on screen.
    const annotations = useDeferredWhile(useAnnotationIndex(score.record), true);
    return (
        <ScoreView
            score={score}
            annotations={annotations}
            scroll={scroll}
            initialMeasure={startMeasure}
            renderSystemUnderlay={(system) =>
                startMeasure > 1 && <MeasureTint system={system} measure={startMeasure} />
            }

            {...viewProps}
        />
    );
}

import { useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MeasureHighlight } from '../../components/practice/MeasureHighlight';
import { PanelSurface } from '../../components/practice/PanelSurface';
import { MeasureTint } from '../../components/score/MeasureTint';
import { ScoreView } from '../../components/score/ScoreView';
import type { PageDirection, ScoreViewHandle } from '../../components/score/scoreViewTypes';
import { useScoreScroll } from '../../components/score/useScoreScroll';
import { useCursor } from '../../hooks/practice/useCursor';
import { useAnnotationIndex } from '../../hooks/viewer/useAnnotationIndex';
import { useDeferredWhile } from '../../hooks/viewer/useDeferredWhile';
import type { ReadyScore } from '../../hooks/viewer/useOpenScore';
import type { EngravedSystem } from '../../notation/engraving/engravedSystem';
import { WRITTEN_TEMPO_PCT } from '../../playback/tempo';
import { spacing } from '../../theme';
import { ScrollControls } from '../viewer/practice/ScrollPanel';
import { useAutoScroll } from '../viewer/practice/useAutoScroll';
import { usePractice, type Practice } from '../viewer/practice/usePractice';
import { useScrollSurface } from '../viewer/practice/useScrollSurface';

/** The part of the width, at each side, in which a tap turns the page. */
const EDGE_FRACTION = 0.3;

export interface PerformedScoreHandle {
    /** Turns the page, or pauses or resumes auto-scroll. Returns false at that end of the score. */
    turnPage(direction: PageDirection): boolean;
    showLastPage(): void;
}

export interface PerformedScoreProps {
    readonly ref: Ref<PerformedScoreHandle>;
    readonly score: ReadyScore;
    readonly startMeasure: number;
    readonly isCurrent: boolean;
    readonly isAutoScrollOn: boolean;
    readonly onTurn: (direction: PageDirection) => void;
}

/** A performance keeps the learned pace, but not the loop or the tempo that the last practice left behind. */
function removePracticeAids(practice: Practice): Practice {
    return { ...practice, settings: { ...practice.settings, loop: null, tempoPct: WRITTEN_TEMPO_PCT } };
}

/** A read-only score with its annotations, in the remembered parts and staff size. */
export function PerformedScore(props: PerformedScoreProps): ReactElement {
    const { ref, score, startMeasure, isCurrent, isAutoScrollOn, onTurn } = props;
    const safeArea = useSafeAreaInsets();
    const scoreWidth = useWindowDimensions().width - safeArea.left - safeArea.right;
    const bottomInset = isAutoScrollOn ? 0 : safeArea.bottom;
    const scoreViewRef = useRef<ScoreViewHandle>(null);
    const topMeasureRef = useRef(startMeasure);
    const scroll = useScoreScroll();
    // An annotation that arrives during a performance must not move the systems on screen.
    const annotations = useDeferredWhile(useAnnotationIndex(score.record), true);

    const isActive = isAutoScrollOn && isCurrent;
    const practice = removePracticeAids(usePractice(score));
    const cursor = useCursor();
    const scroller = useAutoScroll({
        isActive,
        startsPaused: true,
        practice,
        surface: useScrollSurface({ scoreViewRef, scroll, topInset: 0, bottomInset }, isActive),
        cursor,
        getStartMeasure: () => Math.max(startMeasure, topMeasureRef.current),
    });

    useImperativeHandle(ref, () => ({
        turnPage(direction) {
            if (scroller.hasMusicLeft()) {
                scroller.toggle();
                return true;
            }
            return scoreViewRef.current?.turnPage(direction) ?? false;
        },
        showLastPage: () =>
            scoreViewRef.current?.scrollToMeasure(score.record.measureCount, {
                viewportFraction: 1,
                onlyIfHidden: true,
            }),
    }));

    // An item that has been played returns to its start off screen, ready to be opened again.
    const wasCurrentRef = useRef(isCurrent);
    useEffect(() => {
        if (wasCurrentRef.current && !isCurrent) {
            scoreViewRef.current?.scrollToMeasure(startMeasure);
        }
        wasCurrentRef.current = isCurrent;
    }, [isCurrent, startMeasure]);

    function handleTap(x: number): void {
        if (scroller.hasMusicLeft()) {
            scroller.toggle();
        } else if (x < scoreWidth * EDGE_FRACTION) {
            onTurn('previous');
        } else if (x > scoreWidth * (1 - EDGE_FRACTION)) {
            onTurn('next');
        }
    }

    function renderSystemUnderlay(system: EngravedSystem): ReactNode {
        if (isActive) {
            return <MeasureHighlight system={system} cursor={cursor} hasPlayhead={false} />;
        }
        return startMeasure > 1 && <MeasureTint system={system} measure={startMeasure} />;
    }

    return (
        <>
            <ScoreView
                ref={scoreViewRef}
                score={score}
                annotations={annotations}
                scroll={scroll}
                insets={{ top: 0, bottom: bottomInset }}
                initialMeasure={startMeasure}
                renderSystemUnderlay={renderSystemUnderlay}
                onTap={(_hit, point) => handleTap(point.x)}
                onDragStart={() => scroller.beginDrag()}
                onDragEnd={() => scroller.endDrag()}
                onContentChange={() => scroller.refresh()}
                onTopMeasureChange={(measure) => {
                    topMeasureRef.current = measure;
                }}
            />
            {isAutoScrollOn && (
                <PanelSurface label="Auto-scroll">
                    <View style={styles.controls}>
                        <ScrollControls practice={practice} scroller={scroller} cursor={cursor} />
                    </View>
                </PanelSurface>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { paddingTop: spacing.md },
});

import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { MeasureHighlight } from '../../../components/practice/MeasureHighlight';
import { NoteHighlight, SyllableHighlight } from '../../../components/practice/NoteHighlight';
import { showUndoToast, useStableCallback } from '../../../components/ui';
import { useCursor } from '../../../hooks/practice/useCursor';
import { isFrameVisible, useCursorFollowing } from '../../../hooks/practice/useCursorFollowing';
import { clamp } from '../../../notation/anchors/geometry';
import type { ScoreHit } from '../../../notation/anchors/hitTest';
import type { EngravedSystem } from '../../../notation/engraving/engravedSystem';
import { isMeasureInLoop } from '../../../playback/loop';
import type { PracticeOptions, PracticeSession } from '../practiceContract';
import { LoopHandles, LoopRange } from './LoopOverlay';
import { LoopPanel } from './LoopPanel';
import { PlayPanel } from './PlayPanel';
import { ScrollPanel } from './ScrollPanel';
import { TransposePanel } from './TransposePanel';
import { useAccompaniment } from './useAccompaniment';
import { useAutoScroll } from './useAutoScroll';
import { useLoopEditor } from './useLoopEditor';
import { usePlayAlong } from './usePlayAlong';
import { usePractice } from './usePractice';
import { useScrollSurface } from './useScrollSurface';

/** Connects play-along, the loop, auto-scroll and transposition to the viewer. */
export function usePracticeSession(options: PracticeOptions): PracticeSession {
    const { score, mode, onModeChange, initialLoop, scoreViewRef, scroll } = options;
    const insets = { top: options.topInset, bottom: options.bottomInset };
    const practice = usePractice(score);
    const { loop } = practice.settings;
    const measureCount = practice.header.measures.length;
    const cursor = useCursor();
    const topMeasureRef = useRef(1);

    /** The cursor's measure while it is on screen, or else the first one that is. */
    function getVisibleMeasure(): number {
        const { measure } = cursor.store.getState();
        const frame = scoreViewRef.current?.getSystemFrame(measure);
        return frame && isFrameVisible(frame, scroll, insets) ? measure : topMeasureRef.current;
    }

    const getStartMeasure = (): number => loop?.startMeasure ?? getVisibleMeasure();
    const accompaniment = useAccompaniment(practice, mode);
    const transport = usePlayAlong({ isActive: mode === 'play', practice, accompaniment, cursor, getStartMeasure });
    const surface = useScrollSurface(options, mode === 'scroll');
    const scroller = useAutoScroll({ isActive: mode === 'scroll', practice, surface, cursor, getStartMeasure });
    const following = useCursorFollowing({
        isEnabled: mode === 'play',
        cursor,
        loop,
        measureCount,
        scoreViewRef,
        scroll,
        insets,
    });
    const editor = useLoopEditor(practice, scoreViewRef);

    const revealMeasure = (measure: number): void =>
        scoreViewRef.current?.scrollToMeasure(measure, { onlyIfHidden: true, animated: true });

    const pendingLoopRef = useRef(initialLoop);
    const openLoop = useStableCallback(() => {
        const visibleMeasure = getVisibleMeasure();
        const newLoop = pendingLoopRef.current ?? loop ?? { startMeasure: visibleMeasure, endMeasure: visibleMeasure };
        pendingLoopRef.current = undefined;
        const startMeasure = clamp(newLoop.startMeasure, 1, measureCount);
        if (newLoop !== loop) {
            practice.updateSettings({
                loop: { startMeasure, endMeasure: clamp(newLoop.endMeasure, startMeasure, measureCount) },
            });
        }
        revealMeasure(startMeasure);
    });
    useEffect(() => {
        if (mode === 'loop') {
            openLoop();
        }
    }, [mode, openLoop]);

    function seekToMeasure(measure: number): void {
        if (loop && !isMeasureInLoop(loop, measure)) {
            practice.updateSettings({ loop: null });
            showUndoToast('Loop cleared', () => practice.updateSettings({ loop }));
        }
        transport.seekToMeasure(measure);
    }

    function handleTap(hit: ScoreHit): void {
        if (mode === 'play') {
            seekToMeasure(hit.measure);
        } else if (mode === 'loop') {
            editor.selectMeasure(hit);
        } else if (mode === 'scroll') {
            scroller.toggle();
        }
    }

    function playLoop(): void {
        onModeChange('play');
        transport.seekToStart();
        transport.play();
    }

    function renderPanel(): ReactNode {
        const panelProps = { practice, onClose: () => onModeChange(null) };
        switch (mode) {
            case 'play':
                return (
                    <PlayPanel {...panelProps} accompaniment={accompaniment} transport={transport} cursor={cursor} />
                );
            case 'loop':
                return (
                    <LoopPanel
                        {...panelProps}
                        editor={editor}
                        onRevealMeasure={revealMeasure}
                        onPlay={playLoop}
                        onAutoScroll={() => onModeChange('scroll')}
                    />
                );
            case 'scroll':
                return <ScrollPanel {...panelProps} scroller={scroller} cursor={cursor} />;
            case 'transpose':
                return <TransposePanel {...panelProps} accompaniment={accompaniment} />;
            case null:
                return null;
        }
    }

    const renderSystemUnderlay = (system: EngravedSystem): ReactElement => (
        <>
            {editor.shownLoop && <LoopRange system={system} loop={editor.shownLoop} />}
            {mode !== 'loop' && <MeasureHighlight system={system} cursor={cursor} hasPlayhead={mode === 'play'} />}
            {mode === 'play' && <NoteHighlight system={system} cursor={cursor} score={score.displaySource} />}
        </>
    );
    const renderSystemOverlay = (system: EngravedSystem): ReactElement => (
        <>
            {mode === 'play' && <SyllableHighlight system={system} cursor={cursor} score={score.displaySource} />}
            <LoopHandles system={system} practice={practice} editor={editor} />
        </>
    );

    const hasOverlays = mode !== null && mode !== 'transpose';
    return {
        panel: renderPanel(),
        ...(hasOverlays && { renderSystemUnderlay, renderSystemOverlay }),
        ...(mode === 'play' && { onPedal: () => transport.toggle() }),
        ...(mode === 'scroll' && { onPedal: () => scroller.toggle() }),
        onTap: handleTap,
        onDragStart: () => {
            following.onDragStart();
            scroller.beginDrag();
        },
        onDragEnd: () => {
            following.onDragEnd();
            scroller.endDrag();
        },
        onContentChange: () => scroller.refresh(),
        onTopMeasureChange: (measure) => {
            topMeasureRef.current = measure;
        },
    };
}

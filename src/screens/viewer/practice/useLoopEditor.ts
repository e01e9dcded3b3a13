import { useState, type RefObject } from 'react';
import type { ScoreViewHandle } from '../../../components/score/scoreViewTypes';
import { playHaptic, useStableCallback } from '../../../components/ui';
import { findNearestMeasure, type ScoreHit } from '../../../notation/anchors/hitTest';
import { moveLoopEdge, type Loop, type LoopEdge } from '../../../playback/loop';
import type { Practice } from './usePractice';

export interface LoopEditor {
    /** The loop under a dragged handle, or else the saved one. */
    readonly shownLoop: Loop | null;
    /** True after a tap on the first measure, until the tap on the last. */
    readonly isChoosingEnd: boolean;
    readonly selectMeasure: (hit: ScoreHit) => void;
    readonly dragEdge: (edge: LoopEdge, absoluteX: number, absoluteY: number) => void;
    readonly finishDrag: () => void;
}

/** The measure that starts or ends at the barline nearest to `hit`, within the system that was hit. */
function snapEdge({ system, point }: ScoreHit, edge: LoopEdge): number {
    const { firstMeasure, lastMeasure, left, right } = findNearestMeasure(system, point.x);
    const isInRightHalf = point.x > (left + right) / 2;
    if (edge === 'start') {
        return isInRightHalf && lastMeasure < system.lastMeasure ? lastMeasure + 1 : firstMeasure;
    }
    return !isInRightHalf && firstMeasure > system.firstMeasure ? firstMeasure - 1 : lastMeasure;
}

export function useLoopEditor(practice: Practice, scoreViewRef: RefObject<ScoreViewHandle | null>): LoopEditor {
    const { loop } = practice.settings;
    const [draggedLoop, setDraggedLoop] = useState<Loop | null>(null);
    const [firstTappedLoop, setFirstTappedLoop] = useState<Loop | null>(null);
    const isChoosingEnd = loop !== null && firstTappedLoop !== null && areLoopsEqual(loop, firstTappedLoop);

    function selectMeasure({ system, point }: ScoreHit): void {
        const { firstMeasure, lastMeasure } = findNearestMeasure(system, point.x);
        const anchor = isChoosingEnd ? loop : { startMeasure: firstMeasure, endMeasure: lastMeasure };
        const newLoop = {
            startMeasure: Math.min(anchor.startMeasure, firstMeasure),
            endMeasure: Math.max(anchor.endMeasure, lastMeasure),
        };
        playHaptic('snap');
        setFirstTappedLoop(isChoosingEnd ? null : newLoop);
        practice.updateSettings({ loop: newLoop });
    }

    const dragEdge = useStableCallback((edge: LoopEdge, absoluteX: number, absoluteY: number) => {
        const view = scoreViewRef.current;
        const hit = view?.hitTest(view.convertWindowPoint(absoluteX, absoluteY));
        if (!hit || !loop) {
            return;
        }
        const newLoop = moveLoopEdge(loop, edge, snapEdge(hit, edge));
        if (!areLoopsEqual(newLoop, draggedLoop ?? loop)) {
            playHaptic('snap');
            setDraggedLoop(newLoop);
        }
    });

    const finishDrag = useStableCallback(() => {
        if (draggedLoop) {
            practice.updateSettings({ loop: draggedLoop });
            setDraggedLoop(null);
        }
    });

    return { shownLoop: draggedLoop ?? loop, isChoosingEnd, selectMeasure, dragEdge, finishDrag };
}

function areLoopsEqual(first: Loop, second: Loop): boolean {
    return first.startMeasure === second.startMeasure && first.endMeasure === second.endMeasure;
}

import { useLayoutEffect, useState, type RefObject } from 'react';
import type { ScoreViewHandle } from '../../components/score/scoreViewTypes';
import type { StaffReference } from '../../notation/engraving/engravedSystem';

const TINT_DURATION_MS = 1600;

export interface GoTo {
    /** The measure of the last jump, for a moment after it. A system holds several, so it needs pointing out. */
    readonly tintedMeasure: number | null;
    readonly goToMeasure: (measure: number, staff?: StaffReference) => void;
}

export function useGoTo(scoreViewRef: RefObject<ScoreViewHandle | null>): GoTo {
    const [destination, setDestination] = useState<{ measure: number; staff?: StaffReference } | null>(null);
    // An effect, so that a part which was shown in the same step is laid out before the jump.
    useLayoutEffect(() => {
        if (!destination) {
            return undefined;
        }
        scoreViewRef.current?.scrollToMeasure(destination.measure, { staff: destination.staff });
        const timer = setTimeout(() => setDestination(null), TINT_DURATION_MS);
        return () => clearTimeout(timer);
    }, [destination, scoreViewRef]);
    return {
        tintedMeasure: destination?.measure ?? null,
        goToMeasure: (measure, staff) => setDestination({ measure, staff }),
    };
}

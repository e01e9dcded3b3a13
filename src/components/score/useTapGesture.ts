import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../ui';
import type { ContentPoint } from './scoreViewTypes';

const MAX_TAP_DISTANCE_PX = 10;
// A long press has no other meaning on the score, so a slow, careful tap still counts.
const MAX_TAP_DURATION_MS = 5000;

/** A tap that gives way to `competingGesture` when that activates first. */
export function useTapGesture(
    onTap: (point: ContentPoint) => void,
    competingGesture: GestureType | undefined,
): ComposedGesture {
    const handleTap = useStableCallback(onTap);
    return useMemo(() => {
        const tap = Gesture.Tap()
            .maxDistance(MAX_TAP_DISTANCE_PX)
            .maxDuration(MAX_TAP_DURATION_MS)
            .onEnd(({ x, y }, isSuccessful) => {
                if (isSuccessful) {
                    scheduleOnRN(handleTap, { x, y });
                }
            });
        return competingGesture ? Gesture.Race(competingGesture, tap) : Gesture.Race(tap);
    }, [competingGesture, handleTap]);
}

import { useMemo, type RefObject } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '../../notation/anchors/geometry';
import { hitTestSystems } from '../../notation/anchors/hitTest';
import type { MountedSystem, ScoreViewHandle } from './scoreViewTypes';
import type { ViewportBinding } from './useScoreViewport';

export function useScoreViewHandle(
    { getViewport, updateViewport }: ViewportBinding,
    offset: SharedValue<number>,
    windowOriginRef: RefObject<Point>,
): ScoreViewHandle {
    return useMemo(() => {
        const listPlacedSystems = (): readonly MountedSystem[] => getViewport()?.getSnapshot().systems ?? [];
        return {
            scrollToMeasure: (measure, options) =>
                updateViewport((viewport) => viewport.scrollToMeasure(measure, options)),
            turnPage: (direction) => {
                let hasTurned = false;
                updateViewport((viewport) => {
                    hasTurned = viewport.turnPage(direction);
                });
                return hasTurned;
            },
            getSystemFrame: (measure) => getViewport()?.getFrame(measure) ?? null,
            listPlacedSystems,
            hitTest: (point) => hitTestSystems(listPlacedSystems(), point),
            convertWindowPoint: (absoluteX, absoluteY) => ({
                x: absoluteX - windowOriginRef.current.x,
                y: absoluteY - windowOriginRef.current.y + offset.get(),
            }),
            pinStaff: (measure, staff) => getViewport()?.pinStaff(measure, staff),
        };
    }, [getViewport, updateViewport, offset, windowOriginRef]);
}

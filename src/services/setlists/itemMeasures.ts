import { mapMeasureOrNearest } from '../../notation/editions/measureMappings';
import type { ScoreOutline } from '../../storage/workspaces/workspaceRepository';

/**
 * Converts a position that an item stored for `scoreVersion` to the score's current file. A removed measure gives
 * its nearest neighbour, so that the item still opens.
 */
export function resolveMeasure(score: ScoreOutline, scoreVersion: number | undefined, position: number): number {
    const mappedPosition = mapMeasureOrNearest(score.measureMappings, scoreVersion ?? score.version, position);
    return Math.min(mappedPosition, score.measureCount);
}

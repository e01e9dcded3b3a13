import type { PartMeasure } from '../../model';
import type { Columns } from '../columns';
import { createLane, type Lane, occupyLane } from '../lanes';
import { isDynamic, setDirectionText } from '../symbols/directionText';
import { NOTEHEAD_WIDTH } from './chords';

const DYNAMIC_GAP = 0.3;
const BARLINE_CLEARANCE = -0.3;

/** Adds lanes that leave room for consecutive dynamics to stay on one line. */
export function reserveDynamics(measure: PartMeasure, columns: Columns, lanes: Lane[]): void {
    if (!measure.directions) {
        return;
    }
    const staffLanes: (Lane | undefined)[] = [];
    for (const direction of measure.directions) {
        const column = columns.indexByOnset.get(direction.onset);
        if (column === undefined || !isDynamic(direction)) {
            continue;
        }
        let lane = staffLanes[direction.staffIndex];
        if (!lane) {
            lane = staffLanes[direction.staffIndex] = createLane(columns, DYNAMIC_GAP, BARLINE_CLEARANCE);
            lanes.push(lane);
        }
        const { width } = setDirectionText(direction, Infinity);
        occupyLane(lane, column, (width - NOTEHEAD_WIDTH) / 2, (width + NOTEHEAD_WIDTH) / 2);
    }
}

import type { SlotWidths } from './measureSlots';

// Each further system costs as much as one that is stretched by about half, so that of two nearly equal layouts the shorter one is chosen.
const SYSTEM_COST = 0.2;
const SECTION_BREAK_BONUS = 0.06;
const COMPRESSION_WEIGHT = 2.5;
// The last system of a movement may stay short.
const FINAL_SYSTEM_WEIGHT = 0.6;

export interface BreakOptions {
    /** The staff length of the window's first system, and of the others. */
    readonly firstWidth: number;
    readonly width: number;
}

function computeCost(stretch: number, isFinal: boolean): number {
    const weight = stretch < 1 ? COMPRESSION_WEIGHT : isFinal ? FINAL_SYSTEM_WEIGHT : 1;
    return SYSTEM_COST + weight * Math.log(stretch) ** 2;
}

/**
 * Chooses the breaks that keep all systems closest to their ideal spacing, and returns the index of each system's
 * first slot. A slot that fits no system gets one of its own.
 */
export function breakSystems(slots: readonly SlotWidths[], { firstWidth, width }: BreakOptions): number[] {
    // The cheapest way to set the first n slots, and where its last system starts.
    const costs = new Array<number>(slots.length + 1).fill(Infinity);
    const starts = new Array<number>(slots.length + 1).fill(0);
    costs[0] = 0;
    for (let first = 0; first < slots.length; first++) {
        let room = first === 0 ? firstWidth : width;
        let minimum = 0;
        let ideal = 0;
        for (let last = first; last < slots.length; last++) {
            const slot = slots[last];
            room -= (last === first ? slot.systemStart : slot.inlineStart) + slot.end;
            minimum += slot.minimum;
            ideal += slot.ideal;
            if (last > first && (minimum > room || slots[last - 1].endsMovement)) {
                break;
            }
            if (last > first && minimum > room - slot.courtesy) {
                continue;
            }
            const stretch = Math.max(minimum, room - slot.courtesy) / ideal;
            const cost =
                costs[first] + computeCost(stretch, slot.endsMovement) - (slot.endsSection ? SECTION_BREAK_BONUS : 0);
            if (cost < costs[last + 1]) {
                costs[last + 1] = cost;
                starts[last + 1] = first;
            }
        }
    }
    const firstSlots: number[] = [];
    for (let end = slots.length; end > 0; end = starts[end]) {
        firstSlots.push(starts[end]);
    }
    return firstSlots.reverse();
}

import type { PlacedSystem } from '../../../notation/anchors/hitTest';
import type { Box } from '../../../notation/engraving/engravedSystem';

export interface PixelBox {
    readonly left: number;
    readonly top: number;
    readonly width: number;
    readonly height: number;
}

/** Converts a box in a system's staff spaces to a style in content coordinates. */
export function convertToPixelBox({ system: { staffSpacePx }, top }: PlacedSystem, box: Box): PixelBox {
    return {
        left: box.x * staffSpacePx,
        top: top + box.y * staffSpacePx,
        width: box.width * staffSpacePx,
        height: box.height * staffSpacePx,
    };
}

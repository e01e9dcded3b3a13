import type { ScoreViewHandle } from '../../../components/score/scoreViewTypes';
import type { StaffReference } from '../../../notation/engraving/engravedSystem';

const REVEAL_VIEWPORT_FRACTION = 0.3;

/** Scrolls to the anchor's staff, unless it is already on screen. */
export function revealAnchor(
    view: ScoreViewHandle | null,
    anchor: StaffReference & { readonly measure: number },
): void {
    view?.scrollToMeasure(anchor.measure, {
        onlyIfHidden: true,
        viewportFraction: REVEAL_VIEWPORT_FRACTION,
        staff: anchor,
    });
}

import { getGlyph, type Glyph } from '../../fonts/glyphs';
import { BELOW } from '../../layout/staffGeometry';
import { PEDAL_SCALE } from '../../layout/symbols/directionText';
import { drawRows, type RowItem, type RowStyle } from '../rows';
import type { StaffCanvas } from '../staffCanvas';
import {
    clampLeft,
    containsMeasure,
    findPointX,
    listSpanners,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { LINE_THICKNESS } from './lines';

type Pedal = SpannerOfKind<'pedal'>;

const ROW: RowStyle = { maxGap: Infinity, padding: 0.5, staffPadding: 1.2 };
const HOOK_LENGTH = 1;
const NOTCH_HALF_WIDTH = 0.4;
const SIGN_GAP = 0.25;
const RELEASE_GAP = 0.5;

function createSignItem(staff: StaffCanvas, glyph: Glyph, left: number): RowItem {
    const draw = (baseline: number): void => staff.drawGlyph(glyph, left, baseline);
    return { left, right: left + glyph.right, ascent: -glyph.top, descent: glyph.bottom, draw };
}

/** An end is a hook, half of the notch of a pedal change, or open where the line follows a sign or is broken. */
function createLineItem(
    context: SystemContext,
    staff: StaffCanvas,
    pedal: Pedal,
    signRight: number | undefined,
): RowItem[] {
    const hasStart = containsMeasure(context, pedal.start.position) && signRight === undefined;
    const hasEnd = containsMeasure(context, pedal.end.position);
    const left = signRight === undefined ? findPointX(context, pedal.start) : signRight + SIGN_GAP;
    const right = findPointX(context, pedal.end) - (hasEnd && !pedal.endsWithChange ? RELEASE_GAP : 0);
    const startNotch = hasStart && pedal.startsWithChange ? NOTCH_HALF_WIDTH : 0;
    const endNotch = hasEnd && pedal.endsWithChange ? NOTCH_HALF_WIDTH : 0;
    const draw = (y: number): void => {
        staff.drawHorizontalLine(left + startNotch, right - endNotch, y, LINE_THICKNESS);
        staff.drawLine(left, y - HOOK_LENGTH, left + startNotch, y, LINE_THICKNESS);
        staff.drawLine(right - endNotch, y, right, y - HOOK_LENGTH, LINE_THICKNESS);
        if (hasStart && !startNotch) {
            staff.drawVerticalLine(left, y - HOOK_LENGTH, y, LINE_THICKNESS);
        }
        if (hasEnd && !endNotch) {
            staff.drawVerticalLine(right - LINE_THICKNESS, y - HOOK_LENGTH, y, LINE_THICKNESS);
        }
    };
    // Inset, since the two halves of a notch touch and would otherwise be set in different rows.
    const extent = {
        left: left + SIGN_GAP / 2,
        right: right - SIGN_GAP / 2,
        ascent: HOOK_LENGTH,
        descent: LINE_THICKNESS,
    };
    return extent.right > extent.left ? [{ ...extent, draw }] : [];
}

/** Below the lowest staff of the part, all on one line. */
export function drawPedals(context: SystemContext, part: PlacedPart): void {
    const staff = part.staves[part.staves.length - 1];
    const pedals = listSpanners(part, 'pedal');
    const [down, up] = [getGlyph('keyboardPedalPed', PEDAL_SCALE), getGlyph('keyboardPedalUp', PEDAL_SCALE)];
    const items: RowItem[] = [];
    const releases: RowItem[] = [];
    for (const pedal of pedals) {
        const hasSign = !pedal.hasLine || (pedal.hasSign && !pedal.startsWithChange);
        const sign =
            hasSign && containsMeasure(context, pedal.start.position)
                ? createSignItem(
                      staff,
                      down,
                      clampLeft(context, findPointX(context, pedal.start) - RELEASE_GAP, down.right),
                  )
                : undefined;
        items.push(
            ...(sign ? [sign] : []),
            ...(pedal.hasLine ? createLineItem(context, staff, pedal, sign?.right) : []),
        );
        if (!pedal.hasLine && containsMeasure(context, pedal.end.position)) {
            const left = Math.max(
                findPointX(context, pedal.end) - up.right - RELEASE_GAP - SIGN_GAP,
                (sign?.right ?? 0) + SIGN_GAP,
            );
            releases.push(createSignItem(staff, up, clampLeft(context, left, up.right)));
        }
    }
    // Where there is no room for a release, the next Ped. implies it.
    const isClear = (release: RowItem): boolean =>
        items.every((item) => item.left >= release.right + SIGN_GAP / 2 || item.right + SIGN_GAP / 2 <= release.left);
    drawRows(staff, [...items, ...releases.filter(isClear)], BELOW, ROW);
}

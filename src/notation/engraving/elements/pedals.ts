import { getGlyph, type Glyph } from '../../fonts/glyphs';
import { BELOW } from '../../layout/staffGeometry';
import { getPedalSign } from '../../layout/symbols/directionText';
import { drawRows, type RowItem, type RowStyle } from '../rows';
import type { StaffCanvas } from '../staffCanvas';
import {
    clampLeft,
    containsMeasure,
    findOnsetX,
    findPointX,
    listSpanners,
    type PlacedPart,
    type SpannerOfKind,
    type SystemContext,
} from '../systemContext';
import { LINE_THICKNESS } from './lines';

type Pedal = SpannerOfKind<'pedal'>;

const ROW: RowStyle = { maxGap: Infinity, padding: 0.5, staffPadding: 1.2 };
const SIGN_SCALE = 0.75;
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

function createDownItem(context: SystemContext, staff: StaffCanvas, x: number): RowItem {
    const glyph = getGlyph('keyboardPedalPed', SIGN_SCALE);
    return createSignItem(staff, glyph, clampLeft(context, x - RELEASE_GAP, glyph.right));
}

function createUpItem(context: SystemContext, staff: StaffCanvas, x: number, minLeft: number): RowItem {
    const glyph = getGlyph('keyboardPedalUp', SIGN_SCALE);
    const left = Math.max(x - glyph.right - RELEASE_GAP, minLeft + 2 * SIGN_GAP) - SIGN_GAP;
    return createSignItem(staff, glyph, clampLeft(context, left, glyph.right));
}

function createUnpairedItems(context: SystemContext, part: PlacedPart, staff: StaffCanvas): RowItem[] {
    const items: RowItem[] = [];
    for (const { measure, layout } of part.measures) {
        for (const direction of layout.source.directions ?? []) {
            const sign = getPedalSign(direction);
            if (sign) {
                const x = findOnsetX(measure, direction.onset);
                items.push(sign === 'down' ? createDownItem(context, staff, x) : createUpItem(context, staff, x, 0));
            }
        }
    }
    return items;
}

/** Below the lowest staff of the part, all on one line. */
export function drawPedals(context: SystemContext, part: PlacedPart): void {
    const staff = part.staves[part.staves.length - 1];
    const items: RowItem[] = [];
    const releases: RowItem[] = [];
    for (const pedal of listSpanners(part, 'pedal')) {
        const hasSign =
            (!pedal.hasLine || (pedal.hasSign && !pedal.startsWithChange)) &&
            containsMeasure(context, pedal.start.position);
        const sign = hasSign ? createDownItem(context, staff, findPointX(context, pedal.start)) : undefined;
        if (sign) {
            items.push(sign);
        }
        if (pedal.hasLine) {
            items.push(...createLineItem(context, staff, pedal, sign?.right));
        } else if (containsMeasure(context, pedal.end.position)) {
            releases.push(createUpItem(context, staff, findPointX(context, pedal.end), sign?.right ?? 0));
        }
    }
    items.push(...createUnpairedItems(context, part, staff));
    // Where there is no room for a release, the next Ped. implies it.
    const isClear = (release: RowItem): boolean =>
        items.every((item) => item.left >= release.right + SIGN_GAP / 2 || item.right + SIGN_GAP / 2 <= release.left);
    drawRows(staff, [...items, ...releases.filter(isClear)], BELOW, ROW);
}

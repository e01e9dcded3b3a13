import { getGlyph, transformOutline } from '../../fonts/glyphs';
import { LruCache } from '../../layout/lruCache';
import type { GroupSymbol } from '../../model';
import type { Canvas } from '../canvas';
import type { SystemContext } from '../systemContext';

const BRACE_WIDTH = 1;
const BRACE_GAP = 0.2;
const BRACKET_THICKNESS = 0.45;
const BRACKET_GAP = 0.3;
const BRACKET_OVERHANG = 0.25;
const BRACKET_TIP_SCALE = 0.75;
const THIN_LINE_THICKNESS = 0.14;
const SQUARE_DEPTH = 0.55;

// Stretching the outline is slow, so nearly equal heights share one.
const BRACE_HEIGHT_STEP = 0.25;
const CACHED_BRACE_COUNT = 128;
const braceOutlines = new LruCache<number, string>(CACHED_BRACE_COUNT);

function stretchBrace(height: number): string {
    const brace = getGlyph('brace');
    return transformOutline('brace', [BRACE_WIDTH / brace.right, 0, 0, height / -brace.top]);
}

function drawSymbol(canvas: Canvas, symbol: GroupSymbol, right: number, top: number, bottom: number): void {
    if (symbol === 'brace') {
        const height = Math.round((bottom - top) / BRACE_HEIGHT_STEP) * BRACE_HEIGHT_STEP;
        canvas.drawOutline(
            braceOutlines.getOrCreate(height, stretchBrace),
            right - BRACE_GAP - BRACE_WIDTH,
            (top + bottom + height) / 2,
        );
    } else if (symbol === 'bracket') {
        const left = right - BRACKET_GAP - BRACKET_THICKNESS;
        canvas.drawVerticalLine(left, top - BRACKET_OVERHANG, bottom + BRACKET_OVERHANG, BRACKET_THICKNESS);
        canvas.drawGlyph(getGlyph('bracketTop', BRACKET_TIP_SCALE), left, top - BRACKET_OVERHANG);
        canvas.drawGlyph(getGlyph('bracketBottom', BRACKET_TIP_SCALE), left, bottom + BRACKET_OVERHANG);
    } else if (symbol === 'line') {
        canvas.drawVerticalLine(right - BRACKET_GAP - THIN_LINE_THICKNESS, top, bottom, THIN_LINE_THICKNESS);
    } else if (symbol === 'square') {
        canvas.drawVerticalLine(right - SQUARE_DEPTH, top, bottom, THIN_LINE_THICKNESS);
        canvas.drawHorizontalLine(right - SQUARE_DEPTH, right, top, THIN_LINE_THICKNESS);
        canvas.drawHorizontalLine(right - SQUARE_DEPTH, right, bottom, THIN_LINE_THICKNESS);
    }
}

/** Braces and brackets over the visible staves of each group. */
export function drawGroupSymbols({ frame, staves }: SystemContext, canvas: Canvas): void {
    for (const { symbol, firstStaff, lastStaff, offset } of frame.groups) {
        const members = staves.filter(({ selectedIndex }) => selectedIndex >= firstStaff && selectedIndex <= lastStaff);
        if (members.length > (symbol === 'bracket' ? 0 : 1)) {
            const [first, last] = [members[0], members[members.length - 1]];
            drawSymbol(
                canvas,
                symbol,
                frame.staffLeft - offset,
                first.y + first.barlineTop,
                last.y + last.barlineBottom,
            );
        }
    }
}

import type { BarlineStyle, InnerBarline, MeasureSummary } from '../../model';

export type BarlineStroke = 'thin' | 'thick' | 'repeatDots' | 'dashed' | 'dotted' | 'tick' | 'short';

/** From left to right. */
export type BarlineShape = readonly BarlineStroke[];

export const STROKE_WIDTHS: Readonly<Record<BarlineStroke, number>> = {
    thin: 0.16,
    thick: 0.5,
    repeatDots: 0.4,
    dashed: 0.16,
    dotted: 0.2,
    tick: 0.16,
    short: 0.16,
};
export const STROKE_GAP = 0.32;

const SHAPES: Readonly<Record<BarlineStyle, BarlineShape>> = {
    regular: ['thin'],
    dotted: ['dotted'],
    dashed: ['dashed'],
    heavy: ['thick'],
    'light-light': ['thin', 'thin'],
    'light-heavy': ['thin', 'thick'],
    'heavy-light': ['thick', 'thin'],
    'heavy-heavy': ['thick', 'thick'],
    tick: ['tick'],
    short: ['short'],
    none: [],
};
const REPEAT_START: BarlineShape = ['thick', 'thin', 'repeatDots'];
const REPEAT_END: BarlineShape = ['repeatDots', 'thin', 'thick'];

export function measureBarline(shape: BarlineShape): number {
    let width = 0;
    for (const stroke of shape) {
        width += STROKE_WIDTHS[stroke] + STROKE_GAP;
    }
    return Math.max(0, width - STROKE_GAP);
}

/** Empty for an ordinary measure, which the previous measure's barline opens. */
export function getOpeningBarline({ startsRepeat, leftBarline = 'regular' }: MeasureSummary): BarlineShape {
    return startsRepeat ? REPEAT_START : SHAPES[leftBarline === 'regular' ? 'none' : leftBarline];
}

export function getClosingBarline({ repeatCount, rightBarline = 'regular' }: MeasureSummary): BarlineShape {
    return repeatCount === undefined ? SHAPES[rightBarline] : REPEAT_END;
}

export function getInnerBarline({ style, repeat }: InnerBarline): BarlineShape {
    if (repeat) {
        return repeat === 'forward' ? REPEAT_START : REPEAT_END;
    }
    return SHAPES[style];
}

import { DEFAULT_STROKE_WIDTH, type AnnotationType } from '../../../notation/anchors/annotation';
import type { AnnotationSymbol } from '../../../notation/anchors/symbols';
import { definePreference } from '../../../storage/preferences';
import { HIGHLIGHT_COLORS, INK_COLORS } from '../../../theme';

/** A tool that makes annotations is named after their type. */
export type AnnotationTool = AnnotationType | 'erase' | 'select';

export const TOOL_LABELS: Readonly<Record<AnnotationTool, string>> = {
    text: 'Text',
    symbol: 'Symbol',
    fingering: 'Fingering',
    highlight: 'Highlight',
    ink: 'Pen',
    erase: 'Erase',
    select: 'Select',
};

/** Widths are in staff spaces. */
export const PEN_WIDTHS = [
    { label: 'Fine', width: 0.16 },
    { label: 'Medium', width: DEFAULT_STROKE_WIDTH },
    { label: 'Bold', width: 0.5 },
    { label: 'Marker', width: 0.85 },
] as const;

const MAX_RECENT_SYMBOL_COUNT = 12;
const [RED, BLUE] = INK_COLORS;

export interface ToolSettings {
    readonly tool: AnnotationTool;
    readonly colors: Readonly<Record<AnnotationType, string>>;
    readonly penWidth: number;
    readonly symbol: AnnotationSymbol;
    /** Most recent first. */
    readonly recentSymbols: readonly AnnotationSymbol[];
}

export const TOOL_SETTINGS = definePreference<ToolSettings>('viewer.annotationTools', {
    tool: 'ink',
    colors: {
        text: BLUE.color,
        symbol: RED.color,
        fingering: BLUE.color,
        highlight: HIGHLIGHT_COLORS[0].color,
        ink: RED.color,
    },
    penWidth: DEFAULT_STROKE_WIDTH,
    symbol: 'breathMarkComma',
    recentSymbols: [
        'breathMarkComma',
        'dynamicPiano',
        'dynamicForte',
        'dynamicCrescendoHairpin',
        'articAccentAbove',
        'fermataAbove',
    ],
});

export function addRecentSymbol(
    recentSymbols: readonly AnnotationSymbol[],
    symbol: AnnotationSymbol,
): AnnotationSymbol[] {
    return [...new Set([symbol, ...recentSymbols])].slice(0, MAX_RECENT_SYMBOL_COUNT);
}

/** With these tools one finger draws and two scroll. */
export function isDrawingTool(tool: AnnotationTool): boolean {
    return tool === 'ink' || tool === 'highlight' || tool === 'erase';
}

export function getToolAnnotationType(tool: AnnotationTool): AnnotationType | null {
    return tool === 'erase' || tool === 'select' ? null : tool;
}

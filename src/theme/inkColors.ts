import { computeContrastRatio, mixColors } from './contrast';
import type { Theme } from './themes';

export interface InkColor {
    readonly label: string;
    /** The value stored in an annotation, in every theme. */
    readonly color: string;
}

export const INK_COLORS: readonly InkColor[] = [
    { label: 'Red', color: '#D32F2F' },
    { label: 'Blue', color: '#1565C0' },
    { label: 'Green', color: '#2E7D32' },
    { label: 'Black', color: '#1B1726' },
];

export const HIGHLIGHT_COLORS: readonly InkColor[] = [
    { label: 'Yellow', color: '#FFD21F' },
    { label: 'Green', color: '#4CD964' },
    { label: 'Pink', color: '#FF6FAE' },
    { label: 'Blue', color: '#4DB8FF' },
];

const DARK_THEME_INK: Readonly<Record<string, string>> = {
    '#D32F2F': '#FF8A80',
    '#1565C0': '#82B8FF',
    '#2E7D32': '#81C784',
    '#1B1726': '#ECE9F4',
};

const HEX_COLOR_PATTERN = /^#[0-9A-F]{6}/;
const MIN_INK_CONTRAST_RATIO = 4.5;
const MIX_STEP_COUNT = 10;

/** The colour to draw for a stored ink `color`: the nearest one that is legible on the theme's score background. */
export function resolveInkColor(color: string, theme: Theme): string {
    const { notation, scoreBackground } = theme.colors;
    const hexColor = HEX_COLOR_PATTERN.exec(color.toUpperCase())?.[0];
    if (hexColor === undefined) {
        return notation;
    }
    const startColor = (theme.isDark && DARK_THEME_INK[hexColor]) || hexColor;
    for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
        const candidate = mixColors(startColor, notation, step / MIX_STEP_COUNT);
        if (computeContrastRatio(candidate, scoreBackground) >= MIN_INK_CONTRAST_RATIO) {
            return candidate;
        }
    }
    return notation;
}

/** The fill opacity of a highlight, low enough for the notes under it to stay legible. */
export function getHighlightOpacity(theme: Theme): number {
    return theme.isDark ? 0.3 : 0.38;
}

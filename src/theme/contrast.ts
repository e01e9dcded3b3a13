type Rgb = readonly [number, number, number];

function parseHexColor(color: string): Rgb {
    const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
    return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function computeRelativeLuminance(color: string): number {
    const [red, green, blue] = parseHexColor(color).map((channel) => {
        const value = channel / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
    const first = computeRelativeLuminance(firstColor);
    const second = computeRelativeLuminance(secondColor);
    return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
}

/** Interpolates two `#RRGGBB` colours: `fraction` 0 gives `startColor` and 1 gives `endColor`. */
export function mixColors(startColor: string, endColor: string, fraction: number): string {
    const end = parseHexColor(endColor);
    const channels = parseHexColor(startColor).map((start, index) =>
        Math.round(start + (end[index] - start) * fraction),
    );
    return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

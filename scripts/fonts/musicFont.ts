import { readFileSync } from 'node:fs';
import type { Font, Glyph } from 'fontkit';
import { GLYPH_CODE_POINTS } from './glyphCodePoints';
import { openFont } from './openFont';

interface SmuflMetadata {
    readonly glyphsWithAnchors: Record<string, Record<string, [number, number] | undefined> | undefined>;
}

// SMuFL: the em is four staff spaces.
const SPACES_PER_EM = 4;
const SVG_COMMANDS: Readonly<Record<string, string>> = { moveTo: 'm', lineTo: 'l', bezierCurveTo: 'c' };

/** Path data with relative commands only and y pointing down, so that a leading "M x y" places the glyph. */
function formatRelativeOutline(glyph: Glyph): string {
    let outline = '';
    let pen = [0, 0];
    let contourStart = pen;
    for (const { command, args } of glyph.path.commands) {
        if (command === 'closePath') {
            outline += 'z';
            pen = contourStart;
            continue;
        }
        const points = args.map((value, index) => Math.round(index % 2 === 0 ? value : -value));
        const offsets = points.map((value, index) => value - pen[index % 2]);
        outline += SVG_COMMANDS[command] + offsets.join(' ').replaceAll(' -', '-');
        pen = points.slice(-2);
        if (command === 'moveTo') {
            contourStart = pen;
        }
    }
    return outline;
}

function formatGlyph(name: string, font: Font, metadata: SmuflMetadata): string {
    if (!font.hasGlyphForCodePoint(GLYPH_CODE_POINTS[name])) {
        throw new Error(`Bravura has no glyph for name=${name}`);
    }
    const glyph = font.glyphForCodePoint(GLYPH_CODE_POINTS[name]);
    const toSpaces = (units: number): number => Math.round(units) / (font.unitsPerEm / SPACES_PER_EM);
    const anchors = metadata.glyphsWithAnchors[name];
    const fields = [
        `left:${toSpaces(glyph.bbox.minX)}`,
        `right:${toSpaces(glyph.bbox.maxX)}`,
        `top:${toSpaces(-glyph.bbox.maxY)}`,
        `bottom:${toSpaces(-glyph.bbox.minY)}`,
        `advance:${toSpaces(glyph.advanceWidth)}`,
        `stemUpY:${-(anchors?.stemUpSE?.[1] ?? 0)}`,
        `stemDownY:${-(anchors?.stemDownNW?.[1] ?? 0)}`,
        `outline:'${formatRelativeOutline(glyph)}'`,
    ];
    return `'${name}':{${fields.join(',')}},`;
}

export function generateMusicFontModule(): string {
    const font = openFont('@vexflow-fonts/bravura/bravura.otf');
    const metadataPath = require.resolve('@vexflow-fonts/bravura/metadata.json');
    const metadata = JSON.parse(readFileSync(metadataPath, 'utf8')) as SmuflMetadata;
    return [
        '// Outlines from Bravura, copyright Steinberg Media Technologies GmbH, SIL Open Font License 1.1.',
        'export const GLYPHS = {',
        ...Object.keys(GLYPH_CODE_POINTS).map((name) => formatGlyph(name, font, metadata)),
        '};',
    ].join('\n');
}

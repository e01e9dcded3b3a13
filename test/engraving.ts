import type { ElementKind, EngravedSystem } from '../src/notation/engraving/engravedSystem';
import { DISPLAY_UNITS_PER_SPACE, getGlyph, type GlyphName } from '../src/notation/fonts/glyphs';
import {
    createScoreLayout,
    DEFAULT_STAFF_SPACE_PX,
    listAllSystems,
    type ScoreLayoutOptions,
} from '../src/notation/layout/scoreLayout';
import type { Score } from '../src/notation/model';

// Reads shapes back from a display list. Lengths are in staff spaces, with y from the first staff's top line.

const GLYPH_SCALES = [1, 0.9, 0.88, 0.75, 0.66, 0.6];
const NUMBER = '(-?\\d+)';
const RECTANGLE = new RegExp(`^v${NUMBER}h${NUMBER}v-?\\d+z$`);
const BAND = new RegExp(`^v${NUMBER}l${NUMBER} ${NUMBER}v-?\\d+z$`);
const CURVE = new RegExp(`^c${Array(6).fill(NUMBER).join(' ')}v`);

export function createLayout(score: Score, options: Partial<ScoreLayoutOptions> = {}) {
    return createScoreLayout(score, { widthPx: 844, staffSpacePx: DEFAULT_STAFF_SPACE_PX, ...options });
}

export function engraveAll(score: Score, options: Partial<ScoreLayoutOptions> = {}) {
    const layout = createLayout(score, options);
    return listAllSystems(layout).map((range) => layout.engraveSystem(range));
}

export function engraveFirst(score: Score, options: Partial<ScoreLayoutOptions> = {}) {
    return engraveAll(score, options)[0];
}

export function listElements(system: EngravedSystem, kind: ElementKind) {
    return system.elements
        .filter((element) => element.kind === kind)
        .map((element) => {
            const y = element.y - system.bounds.staves[0].top;
            const { x, width, height } = element;
            return {
                ...element,
                y,
                right: x + width,
                bottom: y + height,
                centerX: x + width / 2,
                centerY: y + height / 2,
            };
        });
}

function listOutlines(system: EngravedSystem, role = 'notation') {
    return system.displayList.paths
        .filter((path) => path.role === role)
        .flatMap(({ data, offsetY }) =>
            Array.from(data.matchAll(/M(-?\d+) (-?\d+)([^M]*)/g), ([, x, y, outline]) => ({
                x: Number(x) / DISPLAY_UNITS_PER_SPACE,
                y: (Number(y) + offsetY) / DISPLAY_UNITS_PER_SPACE - system.bounds.staves[0].top,
                outline,
            })),
        );
}

function matchOutlines(system: EngravedSystem, pattern: RegExp, role?: string) {
    return listOutlines(system, role).flatMap(({ x, y, outline }) => {
        const values = pattern.exec(outline)?.slice(1);
        return values ? [{ x, y, values: values.map((value) => Number(value) / DISPLAY_UNITS_PER_SPACE) }] : [];
    });
}

/** The origin of each drawn glyph of this name, at any of the engraver's sizes. */
export function listGlyphs(system: EngravedSystem, name: GlyphName) {
    const outlines = GLYPH_SCALES.map((scale) => getGlyph(name, scale).outline);
    return listOutlines(system).filter(({ outline }) => outlines.includes(outline));
}

export function listRectangles(system: EngravedSystem, role?: string) {
    return matchOutlines(system, RECTANGLE, role).map(({ x, y, values: [height, width] }) => {
        return { x, y, width, height, right: x + width, bottom: y + height };
    });
}

export function listStems(system: EngravedSystem) {
    return listRectangles(system)
        .filter(({ width, height }) => width === 0.12 && height > 1.5)
        .sort((first, second) => first.x - second.x);
}

/** Beams and sloped lines. y is on the centre line. */
export function listBands(system: EngravedSystem) {
    return matchOutlines(system, BAND).map(({ x, y, values: [thickness, width, rise] }) => {
        return { x, y: y + thickness / 2, thickness, width, rise, right: x + width };
    });
}

export function listBeams(system: EngravedSystem) {
    return listBands(system).filter(({ thickness }) => thickness === 0.5);
}

/** Ties and slurs. */
export function listCurves(system: EngravedSystem) {
    return matchOutlines(system, CURVE).map(({ x, y, values: [, nearY, , farY, width, rise] }) => {
        const middleY = y + (3 * nearY + 3 * farY + rise) / 8;
        return { x, y, right: x + width, middleY, side: middleY < y + rise / 2 ? 'above' : 'below' };
    });
}

export function listTexts(system: EngravedSystem) {
    return system.displayList.texts.map((run) => run.text);
}

import { getGlyph, isGlyphName } from '../../fonts/glyphs';
import { LruCache } from '../../layout/lruCache';
import { isVisible } from '../../layout/passes/chords';
import { ABOVE, BELOW, getOutermost, type Side, toSide } from '../../layout/staffGeometry';
import { type GlyphGroup, setGlyphRow } from '../../layout/symbols/glyphGroup';
import type { Tuplet } from '../../model';
import { extendChord, getChordEdgeY, type PlacedChord, type PlacedPartMeasure } from '../systemContext';
import { LINE_THICKNESS } from './lines';

const NUMBER_SCALE = 0.75;
const NUMBER_HALF_HEIGHT = 0.58;
const NUMBER_GAP = 0.3;
const PADDING = 0.35;
const HOOK_LENGTH = 0.55;
const MAX_SLOPE = 0.2;

// Nearly all tuplets of a score have the same few labels.
const CACHED_LABEL_COUNT = 16;
const labels = new LruCache<string, GlyphGroup>(CACHED_LABEL_COUNT);

function setLabel(label: string): GlyphGroup {
    const names = Array.from(label, (character) => (character === ':' ? 'tupletColon' : `tuplet${character}`));
    return setGlyphRow(names.filter(isGlyphName).map((name) => getGlyph(name, NUMBER_SCALE)));
}

function findSide(tuplet: Tuplet, chords: readonly PlacedChord[]): Side {
    const stemBalance = chords.reduce((sum, { layout }) => sum + (layout.hasStem ? layout.stemSide : 0), 0);
    return toSide(tuplet.placement) ?? chords[0].layout.voiceSide ?? (stemBalance > 0 ? BELOW : ABOVE);
}

function isSpannedByOneBeam(chords: readonly PlacedChord[]): boolean {
    return chords.every(({ layout }, index) => {
        const segment = layout.chord.beams?.[0];
        const isInner = index > 0 && index < chords.length - 1;
        return isInner ? segment === 'continue' || layout.chord.rest : segment && segment !== (index ? 'begin' : 'end');
    });
}

function getEdgeY(chord: PlacedChord, side: Side): number {
    return getOutermost(side, getChordEdgeY(chord, side), chord.staff.skyline.getStaffEdge(side));
}

function drawLabel({ staff }: PlacedChord, label: GlyphGroup, centerX: number, centerY: number): void {
    staff.drawGlyphGroup(label, centerX - label.width / 2, centerY + NUMBER_HALF_HEIGHT);
}

function drawNumberAlone(chords: readonly PlacedChord[], label: GlyphGroup, side: Side): void {
    const [first, last] = [chords[0], chords[chords.length - 1]];
    const isAtBeam = first.layout.hasStem && first.layout.stemSide === side;
    const centerX = isAtBeam ? (first.stemX + last.stemX) / 2 : (first.x + last.x + last.layout.width) / 2;
    const [left, right] = [centerX - label.width / 2, centerX + label.width / 2];
    const centerY = first.staff.skyline.findEdge(side, left, right) + side * (PADDING + NUMBER_HALF_HEIGHT);
    drawLabel(first, label, centerX, centerY);
    // Slurs pass outside the number. Raising the end chords would also lift a slur's ends off its notes.
    const middleChords = chords.slice(Math.floor((chords.length - 1) / 2), Math.floor(chords.length / 2) + 1);
    middleChords.forEach((chord) => extendChord(chord, centerY + side * NUMBER_HALF_HEIGHT));
}

function drawBracket(chords: readonly PlacedChord[], label: GlyphGroup, side: Side): void {
    const [first, last] = [chords[0], chords[chords.length - 1]];
    const { staff } = first;
    const [left, right] = [first.x - LINE_THICKNESS, last.x + last.layout.width + LINE_THICKNESS];
    // A rest has no pitch for the bracket to follow.
    const rise = first.layout.rest || last.layout.rest ? 0 : getEdgeY(last, side) - getEdgeY(first, side);
    const slope = Math.max(-MAX_SLOPE, Math.min(MAX_SLOPE, rise / (right - left)));
    let leftY = -side * Infinity;
    for (let x = left; x < right; x++) {
        const edgeY = staff.skyline.findEdge(side, x, Math.min(right, x + 1));
        leftY = getOutermost(side, leftY, edgeY + side * (PADDING + NUMBER_HALF_HEIGHT) - (x + 0.5 - left) * slope);
    }
    const getY = (x: number): number => leftY + (x - left) * slope;
    const centerX = (left + right) / 2;
    const halfGap = label.width > 0 ? label.width / 2 + NUMBER_GAP : 0;
    staff.drawLine(left, leftY, centerX - halfGap, getY(centerX - halfGap), LINE_THICKNESS);
    staff.drawLine(centerX + halfGap, getY(centerX + halfGap), right, getY(right), LINE_THICKNESS);
    staff.drawVerticalLine(left, leftY, leftY - side * HOOK_LENGTH, LINE_THICKNESS);
    staff.drawVerticalLine(right - LINE_THICKNESS, getY(right), getY(right) - side * HOOK_LENGTH, LINE_THICKNESS);
    drawLabel(first, label, centerX, getY(centerX));
    chords.slice(1, -1).forEach((chord) => extendChord(chord, getY(chord.x) + side * NUMBER_HALF_HEIGHT));
}

function drawTuplet(tuplet: Tuplet, members: readonly PlacedChord[]): void {
    const visible = members.filter(({ layout }) => isVisible(layout) && !layout.chord.grace);
    const label = labels.getOrCreate(tuplet.label, setLabel);
    if (visible.length === 0) {
        return;
    }
    const side = findSide(tuplet, visible);
    const isOnOneStaff = visible.every(({ staff }) => staff === visible[0].staff);
    const hasBracket = tuplet.hasBracket ?? (label.width > 0 && !isSpannedByOneBeam(visible));
    if (hasBracket && visible.length > 1 && isOnOneStaff) {
        drawBracket(visible, label, side);
    } else if (label.width > 0) {
        drawNumberAlone(visible, label, side);
    }
}

export function drawTuplets({ layout, chords }: PlacedPartMeasure): void {
    for (const { voice, chords: voiceChords } of layout.voices) {
        if (!voice.tuplets || chords.length === 0) {
            continue;
        }
        // Inner tuplets go nearest the notes.
        for (const tuplet of [...voice.tuplets].sort((first, second) => second.depth - first.depth)) {
            const members = voiceChords.slice(tuplet.firstChordIndex, tuplet.lastChordIndex + 1);
            drawTuplet(
                tuplet,
                members.map(({ index }) => chords[index]),
            );
        }
    }
}

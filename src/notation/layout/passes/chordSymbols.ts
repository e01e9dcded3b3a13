import type { ChordSymbol, PartMeasure, PitchClass } from '../../model';
import { type Columns, findColumn } from '../columns';
import { createLane, type Lane, occupyLane } from '../lanes';
import type { ChordSymbolLayout } from '../measureLayout';
import { type InlineText, InlineTextBuilder } from '../symbols/inlineText';

const ROOT_FONT_SIZE = 2;
const SUFFIX_FONT_SIZE = 1.65;
const SYMBOL_GAP = 0.8;
const BARLINE_CLEARANCE = -0.2;

function formatPitchClass({ step, alter }: PitchClass): string {
    return step + (alter > 0 ? '♯' : '♭').repeat(Math.abs(Math.round(alter)));
}

function setChordSymbol({ root, suffix, bass }: ChordSymbol): InlineText {
    return new InlineTextBuilder()
        .addText(root ? formatPitchClass(root) : '', 'sansMedium', ROOT_FONT_SIZE)
        .addText(suffix, 'sansMedium', SUFFIX_FONT_SIZE)
        .addText(bass ? `/${formatPitchClass(bass)}` : '', 'sansMedium', ROOT_FONT_SIZE);
}

/** Sets the chord symbols of a part and adds the lane that keeps them apart to `lanes`. */
export function layOutChordSymbols(measure: PartMeasure, columns: Columns, lanes: Lane[]): ChordSymbolLayout[] {
    if (!measure.chordSymbols) {
        return [];
    }
    const lane = createLane(columns, SYMBOL_GAP, BARLINE_CLEARANCE);
    lanes.push(lane);
    return measure.chordSymbols.map((symbol) => {
        const column = findColumn(columns, symbol.onset);
        const text = setChordSymbol(symbol);
        occupyLane(lane, column, 0, text.width);
        return { staffIndex: symbol.staffIndex, column, text };
    });
}

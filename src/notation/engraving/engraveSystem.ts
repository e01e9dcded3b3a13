import type { PartSelection } from '../layout/partSelection';
import type { SystemFrame } from '../layout/systemFrame';
import { Canvas } from './canvas';
import { drawArpeggios, drawCrossStaffArpeggios } from './elements/arpeggios';
import { drawArticulations } from './elements/articulations';
import { placeAttachments } from './elements/attachments';
import { drawBarlineMarks } from './elements/barlineMarks';
import { drawBarlines } from './elements/barlines';
import { drawBeams } from './elements/beams';
import { drawChordSymbols } from './elements/chordSymbols';
import { drawDirections, drawSystemDirections } from './elements/directions';
import { drawEndings } from './elements/endings';
import { drawFingerings } from './elements/fingerings';
import { drawCrossStaffGlissandi, drawGlissandi } from './elements/glissandi';
import { drawGroupSymbols } from './elements/groupSymbols';
import { drawLyrics } from './elements/lyrics';
import { drawMeasureNumber } from './elements/measureNumbers';
import { drawMeasureSigns } from './elements/measureSigns';
import { drawNotes } from './elements/notes';
import { drawOctaveShifts } from './elements/octaveShifts';
import { drawOuterMarks } from './elements/outerMarks';
import { drawPartNameAboveStaff, drawPartNamesInMargin } from './elements/partNames';
import { drawPedals } from './elements/pedals';
import { drawSignatures } from './elements/signatures';
import { drawCrossStaffSlurs, drawSlurs } from './elements/slurs';
import { drawStaffLines } from './elements/staffLines';
import { type CrossStaffStem, drawCrossStaffStems, drawStems } from './elements/stems';
import { drawTies } from './elements/ties';
import { drawTremolos } from './elements/tremolos';
import { drawTuplets } from './elements/tuplets';
import type { EngravedSystem, MeasureRange, SystemOverlays } from './engravedSystem';
import { finishSystem, type SystemCanvases, type Viewport } from './finishSystem';
import { placeMeasures } from './placeMeasures';
import { placeParts } from './placeParts';
import { Skyline } from './skyline';
import { stackStaves } from './stackStaves';
import type { PlacedPart, SystemContext } from './systemContext';

export interface SystemRequest extends Viewport {
    readonly selection: PartSelection;
    /** The system's measures and multi-measure rests. */
    readonly slots: readonly MeasureRange[];
    readonly frame: SystemFrame;
    readonly overlays: SystemOverlays;
}

function createContext({ selection, slots, frame, width, overlays }: SystemRequest): SystemContext {
    const horizontalLayout = placeMeasures(selection, slots, frame, width);
    const parts = placeParts(selection, horizontalLayout, frame, overlays);
    return {
        width: horizontalLayout.width,
        staffRight: horizontalLayout.staffRight,
        measures: horizontalLayout.measures,
        firstMeasure: slots[0].firstMeasure,
        lastMeasure: slots[slots.length - 1].lastMeasure,
        selection,
        frame,
        parts,
        staves: parts.flatMap((part) => part.staves),
    };
}

/** From the notes outwards: each pass keeps clear of what the earlier ones drew. */
function drawPart(context: SystemContext, part: PlacedPart, crossStaffStems: CrossStaffStem[]): void {
    for (const measure of part.measures) {
        drawMeasureSigns(part, measure);
        drawNotes(measure);
        drawStems(measure, crossStaffStems);
        drawBeams(part, measure, crossStaffStems);
        drawTremolos(measure);
        drawArpeggios(measure);
        drawArticulations(measure);
        drawTuplets(measure);
    }
    drawTies(context, part);
    drawGlissandi(context, part);
    drawSlurs(context, part);
    drawFingerings(context, part);
    drawOuterMarks(context, part);
    drawPartNameAboveStaff(context, part);
    drawOctaveShifts(context, part);
    drawDirections(context, part);
    drawPedals(context, part);
    drawLyrics(context, part);
    drawChordSymbols(context, part);
}

/** What needs the distances between staves. */
function drawAcrossStaves(context: SystemContext, stems: readonly CrossStaffStem[]): SystemCanvases {
    const createCanvas = (): Canvas => new Canvas(new Skyline(0, 0, 0));
    const canvases = { staffLines: createCanvas(), notation: createCanvas() };
    drawStaffLines(context, canvases.staffLines);
    drawBarlines(context, canvases.notation);
    drawGroupSymbols(context, canvases.notation);
    drawPartNamesInMargin(context, canvases.notation);
    drawCrossStaffStems(stems, canvases.notation);
    for (const part of context.parts.filter(({ staves }) => staves.length > 1)) {
        drawCrossStaffArpeggios(part, canvases.notation);
        drawCrossStaffGlissandi(context, part, canvases.notation);
        drawCrossStaffSlurs(context, part, canvases.notation);
    }
    return canvases;
}

/** Draws one system. Every staff is drawn in its own coordinates first, and then moved below the previous one. */
export function engraveSystem(request: SystemRequest): EngravedSystem {
    const context = createContext(request);
    const crossStaffStems: CrossStaffStem[] = [];

    drawSignatures(context);
    drawMeasureNumber(context);
    for (const part of context.parts) {
        drawPart(context, part, crossStaffStems);
    }
    drawBarlineMarks(context);
    drawEndings(context);
    drawSystemDirections(context);
    placeAttachments(context, request.overlays.attachments ?? []);

    stackStaves(context.staves);
    return finishSystem(context, drawAcrossStaves(context, crossStaffStems), request);
}

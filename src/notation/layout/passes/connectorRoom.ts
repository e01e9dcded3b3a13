import type { PartMeasure } from '../../model';
import type { ChordLayout, VoiceLayout } from '../measureLayout';
import { ABOVE, BELOW } from '../staffGeometry';

const TIE_ROOM = 0.8;
const OPEN_TIE_ROOM = 1.5;
const GLISSANDO_ROOM = 1.4;
const TREMOLO_ROOM = 1.6;
// An up stem is on the right of its note and a down stem on the left, so the beam between them would be very short.
const STEM_REVERSAL_ROOM = 1;

function measureRoom(
    { chord, stemSide }: ChordLayout,
    next: ChordLayout | undefined,
    glissandoStarts: readonly (number | undefined)[],
): number {
    let room = chord.tremolo?.type === 'start' ? TREMOLO_ROOM : 0;
    if (stemSide === ABOVE && next?.stemSide === BELOW && chord.beams && chord.beams[0] !== 'end') {
        room = Math.max(room, STEM_REVERSAL_ROOM);
    }
    for (const { isTiedToNext, openTie, noteIndex } of chord.notes) {
        if (isTiedToNext || openTie === 'after') {
            room = Math.max(room, openTie === 'after' ? OPEN_TIE_ROOM : TIE_ROOM);
        }
        if (glissandoStarts.length > 0 && glissandoStarts.includes(noteIndex)) {
            room = Math.max(room, GLISSANDO_ROOM);
        }
    }
    return room;
}

/** Leaves room after each chord for the ties, glissandi and beams that lead to the next one. */
export function reserveConnectorRoom(
    voices: readonly VoiceLayout[],
    { spanners = [] }: PartMeasure,
    position: number,
): void {
    const glissandoStarts = spanners
        .filter(({ kind, start }) => kind === 'glissando' && start.position === position)
        .map(({ start }) => start.noteIndex);
    for (const { chords } of voices) {
        for (let index = 0; index < chords.length; index++) {
            chords[index].connectorRoom = measureRoom(chords[index], chords[index + 1], glissandoStarts);
        }
    }
}

import { ONSET_TOLERANCE } from '../columns';
import type { ChordLayout, VoiceLayout } from '../measureLayout';
import { ABOVE, BELOW, getOppositeSide, type Side } from '../staffGeometry';
import { isVisible, spansStaves } from './chords';

/** The stretch of a measure in which one voice shows something on one staff. */
interface VoiceSpan {
    readonly chords: readonly ChordLayout[];
    readonly start: number;
    readonly end: number;
    /** The side of all the stems that the file gives, if they agree. */
    readonly writtenSide: Side | undefined;
}

function getWrittenSide({ chord }: ChordLayout): Side | undefined {
    if (chord.stem === 'down') {
        return BELOW;
    }
    return chord.stem === 'up' || (!chord.beams && spansStaves(chord)) ? ABOVE : undefined;
}

function findCommonWrittenSide(chords: readonly ChordLayout[]): Side | undefined {
    let commonSide: Side | undefined;
    for (const chord of chords) {
        const side = getWrittenSide(chord);
        if (side && commonSide && side !== commonSide) {
            return undefined;
        }
        commonSide ??= side;
    }
    return commonSide;
}

function listVoiceSpans(voices: readonly VoiceLayout[], staffIndex: number): VoiceSpan[] {
    const spans: VoiceSpan[] = [];
    for (const voice of voices) {
        const chords = voice.chords.filter((chord) => chord.staffIndex === staffIndex && isVisible(chord));
        if (chords.length > 0) {
            const last = chords[chords.length - 1].chord;
            const writtenSide = findCommonWrittenSide(chords.filter(({ chord }) => !chord.grace));
            spans.push({ chords, start: chords[0].chord.onset, end: last.onset + last.duration, writtenSide });
        }
    }
    return spans;
}

function assignVoiceSides(spans: readonly VoiceSpan[]): void {
    spans.forEach((span, rank) => {
        const others = spans.filter((other) => other !== span);
        const otherSide = others.length === 1 ? others[0].writtenSide : undefined;
        const side = span.writtenSide ?? (otherSide && getOppositeSide(otherSide)) ?? (rank % 2 ? BELOW : ABOVE);
        for (const layout of span.chords) {
            const { onset, duration } = layout.chord;
            const isShared = others.some(
                ({ start, end }) =>
                    onset < end - ONSET_TOLERANCE && (onset >= start || onset + duration > start + ONSET_TOLERANCE),
            );
            if (isShared) {
                layout.voiceSide = getWrittenSide(layout) ?? side;
            }
        }
    });
}

/** The note furthest from the middle line decides; a tie goes down. */
function findNaturalSide(chords: readonly ChordLayout[]): Side {
    let top = Infinity;
    let bottom = -Infinity;
    for (const { heads } of chords) {
        if (heads.length > 0) {
            top = Math.min(top, heads[0].y);
            bottom = Math.max(bottom, heads[heads.length - 1].y);
        }
    }
    const { geometry, chord } = chords[0];
    return chord.grace || geometry.lineCount === 1 || top + bottom > geometry.height ? ABOVE : BELOW;
}

/** Gives the chords of a beam or a tremolo, or a single chord, their stem side. */
function assignGroup(chords: readonly ChordLayout[]): void {
    const writtenSide = findCommonWrittenSide(chords);
    let upperStaffIndex = Infinity;
    let lowerStaffIndex = 0;
    let voiceSide: Side | undefined;
    for (const chord of chords) {
        upperStaffIndex = Math.min(upperStaffIndex, chord.staffIndex);
        lowerStaffIndex = Math.max(lowerStaffIndex, chord.staffIndex);
        voiceSide ??= chord.voiceSide;
    }
    const isBetweenStaves = upperStaffIndex !== lowerStaffIndex && !writtenSide;
    const side = chords[0].geometry.isTablature
        ? (voiceSide ?? BELOW)
        : (writtenSide ?? voiceSide ?? findNaturalSide(chords));
    for (const chord of chords) {
        chord.stemSide = isBetweenStaves ? (chord.staffIndex === upperStaffIndex ? BELOW : ABOVE) : side;
    }
}

function assignVoiceStems({ voice, chords }: VoiceLayout): void {
    voice.beamGroups?.forEach((indices) => assignGroup(indices.map((index) => chords[index])));
    for (let index = 0; index < chords.length; index++) {
        const { chord } = chords[index];
        if (chord.beams || chord.rest) {
            continue;
        }
        if (chord.tremolo?.type === 'start' && index + 1 < chords.length && !chords[index + 1].chord.beams) {
            assignGroup([chords[index], chords[++index]]);
        } else {
            assignGroup([chords[index]]);
        }
    }
}

export function assignStemSides(
    voices: readonly VoiceLayout[],
    chords: readonly ChordLayout[],
    staffCount: number,
): void {
    for (let staffIndex = 0; voices.length > 1 && staffIndex < staffCount; staffIndex++) {
        const spans = listVoiceSpans(voices, staffIndex);
        if (spans.length > 1) {
            assignVoiceSides(spans);
        }
    }
    voices.forEach(assignVoiceStems);
    for (const chord of chords) {
        if (chord.stemOwner) {
            chord.stemSide = chord.stemOwner.stemSide;
        }
    }
}

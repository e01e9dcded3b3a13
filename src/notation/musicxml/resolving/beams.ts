import type { BeamSegment, Chord, TimeSignature } from '../../model';
import { listBeatCounts, snapTime } from '../../model/time';
import type { ChordDraft } from '../reading/drafts';

/** How to beam a measure whose file has no beams. */
export interface AutomaticBeaming {
    readonly time: TimeSignature | undefined;
    /** Quarter notes missing from the start of a pickup measure. */
    readonly pickupOffset: number;
}

const QUARTER_VALUE = 4;
const EIGHTH_VALUE = 8;
const QUARTERS_PER_WHOLE = 4;
const COMPOUND_BEAT_COUNT = 3;
const HALF_MEASURE_QUARTERS = 2;

function countFlags(chord: Chord): number {
    return chord.rest ? 0 : Math.max(Math.log2(chord.value / QUARTER_VALUE), 0);
}

/** Groups by the primary beam, tolerating a missing begin or end. */
export function groupByFile(chordDrafts: readonly ChordDraft[], indices: readonly number[]): number[][] {
    const groups: number[][] = [];
    let group: number[] | undefined;
    for (const index of indices) {
        const { chord, beamValues } = chordDrafts[index];
        const value = beamValues?.[0];
        const isBeamed = value === 'begin' || value === 'continue' || value === 'end';
        if (isBeamed && (!group || value === 'begin')) {
            group = [];
            groups.push(group);
        }
        if (isBeamed && countFlags(chord) > 0) {
            group?.push(index);
        }
        if (value === 'end' || (!chord.rest && (!isBeamed || countFlags(chord) === 0))) {
            group = undefined;
        }
    }
    return groups;
}

/** The number of `beatType` notes under each beam: threes in a compound meter, twos and a final three in an odd one. */
function listBeamedCounts(beatCount: number, beatType: number): number[] {
    if (beatType < EIGHTH_VALUE) {
        return Array<number>(beatCount).fill(1);
    }
    if (beatCount % COMPOUND_BEAT_COUNT === 0) {
        return Array<number>(beatCount / COMPOUND_BEAT_COUNT).fill(COMPOUND_BEAT_COUNT);
    }
    const pairCount = Math.max(Math.floor(beatCount / 2) - 1, 0);
    return [...Array<number>(pairCount).fill(2), beatCount - pairCount * 2];
}

function listBeatEnds(time: TimeSignature | undefined): number[] {
    const beatEnds: number[] = [];
    let end = 0;
    for (const fraction of time?.fractions ?? []) {
        for (const count of listBeatCounts(fraction).flatMap((term) => listBeamedCounts(term, fraction.beatType))) {
            end += (count * QUARTERS_PER_WHOLE) / fraction.beatType;
            beatEnds.push(snapTime(end));
        }
    }
    return beatEnds;
}

function groupByBeat(chordDrafts: readonly ChordDraft[], indices: number[], beaming: AutomaticBeaming): number[][] {
    const beatEnds = listBeatEnds(beaming.time);
    const groups: number[][] = [];
    let previousBeat: number | undefined;
    for (const index of indices) {
        const { chord } = chordDrafts[index];
        const onset = snapTime(chord.onset + beaming.pickupOffset);
        // Beyond the meter, and without one, each quarter note is a beat. Grace notes group by their main note.
        const beatEnd = beatEnds.find((end) => end > onset) ?? Math.floor(onset) + 1;
        const beat = chord.grace ? onset : beatEnd;
        if (countFlags(chord) === 0 || chord.stem === 'none') {
            previousBeat = undefined;
        } else if (beat === previousBeat) {
            groups[groups.length - 1].push(index);
        } else {
            groups.push([index]);
            previousBeat = beat;
        }
    }
    return groups;
}

/** In 4/4, four plain eighths that fill half of the measure share one beam. */
function joinEighthPairs(groups: number[][], chordDrafts: readonly ChordDraft[], beaming: AutomaticBeaming): void {
    const [fraction] = beaming.time?.fractions ?? [];
    if (fraction?.beats !== '4' || fraction.beatType !== QUARTER_VALUE) {
        return;
    }
    const isEighthPair = (group: number[]): boolean =>
        group.length === 2 && group.every((index) => chordDrafts[index].chord.duration === 0.5);
    const getOnset = (group: number[]): number => chordDrafts[group[0]].chord.onset + beaming.pickupOffset;
    for (let index = groups.length - 2; index >= 0; index--) {
        const [first, second] = [groups[index], groups[index + 1]];
        const fillsHalf = getOnset(first) % HALF_MEASURE_QUARTERS === 0 && getOnset(second) === getOnset(first) + 1;
        if (fillsHalf && isEighthPair(first) && isEighthPair(second)) {
            groups.splice(index, 2, [...first, ...second]);
        }
    }
}

function isJoined(left: ChordDraft | undefined, right: ChordDraft | undefined, level: number): boolean {
    if (!left || !right || countFlags(left.chord) <= level || countFlags(right.chord) <= level) {
        return false;
    }
    const leftValue = left.beamValues?.[level] ?? 'continue';
    const rightValue = right.beamValues?.[level] ?? 'continue';
    const isJoinedInFile =
        (leftValue === 'begin' || leftValue === 'continue') && (rightValue === 'end' || rightValue === 'continue');
    return level === 0 || (isJoinedInFile && isJoined(left, right, level - 1));
}

function chooseSegment(members: readonly ChordDraft[], index: number, level: number): BeamSegment {
    const [previous, member, next] = [members[index - 1], members[index], members[index + 1]];
    const joinsPrevious = isJoined(previous, member, level);
    if (isJoined(member, next, level)) {
        return joinsPrevious ? 'continue' : 'begin';
    }
    if (joinsPrevious) {
        return 'end';
    }
    if (!previous || !next) {
        return previous ? 'backward hook' : 'forward hook';
    }
    const fileValue = member.beamValues?.[level];
    if (fileValue === 'forward hook' || fileValue === 'backward hook') {
        return fileValue;
    }
    return previous.chord.dotCount || !next.chord.dotCount ? 'backward hook' : 'forward hook';
}

/** Sets `beams` on the members of one beam. */
export function assignSegments(members: readonly ChordDraft[]): void {
    members.forEach(({ chord }, index) => {
        chord.beams = [];
        for (let level = 0; level < countFlags(chord); level++) {
            chord.beams.push(chooseSegment(members, index, level));
        }
    });
}

/** Sets `beams` on the chords of one voice and returns its beam groups. */
export function resolveBeams(chordDrafts: readonly ChordDraft[], beaming: AutomaticBeaming | undefined): number[][] {
    if (!chordDrafts.some((draft) => (beaming ? draft.chord.value >= EIGHTH_VALUE : draft.beamValues))) {
        return [];
    }
    const mainIndices: number[] = [];
    const graceIndices: number[] = [];
    chordDrafts.forEach((draft, index) => (draft.chord.grace ? graceIndices : mainIndices).push(index));
    const groups = [mainIndices, graceIndices]
        .flatMap((indices) => {
            if (!beaming) {
                return groupByFile(chordDrafts, indices);
            }
            const beatGroups = groupByBeat(chordDrafts, indices, beaming);
            joinEighthPairs(beatGroups, chordDrafts, beaming);
            return beatGroups;
        })
        .filter((group) => group.length > 1);
    for (const group of groups) {
        assignSegments(group.map((index) => chordDrafts[index]));
    }
    return groups;
}

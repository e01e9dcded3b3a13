import type { PartMeasure, Voice } from '../../model';
import type { Draft } from '../../model/draft';
import type { ChordDraft, MeasureDraft, VoiceDraft } from '../reading/drafts';
import { assignSegments, groupByFile } from './beams';
import { DEFAULT_LINE_COUNT } from './staffStates';

/** The chords of one beam that lie in one measure. */
interface BeamShare {
    readonly measure: PartMeasure;
    readonly voice: Draft<Voice>;
    /** Into `voice.chords`. */
    readonly indices: number[];
    readonly members: readonly ChordDraft[];
}

function isMainNote({ chord }: ChordDraft): boolean {
    return !chord.rest && !chord.grace;
}

/** The beam group that holds `member`, if it lies on one staff. */
function findShare(measure: Draft<PartMeasure>, draft: VoiceDraft, member: ChordDraft): BeamShare | undefined {
    const { chordDrafts } = draft;
    const mainIndices = [...chordDrafts.keys()].filter((index) => !chordDrafts[index].chord.grace);
    const indices = groupByFile(chordDrafts, mainIndices).find((group) => group.includes(chordDrafts.indexOf(member)));
    const voice = measure.voices.find(({ id }) => id === draft.id);
    const members = indices?.map((index) => chordDrafts[index]) ?? [];
    const isOnOneStaff = members.every(({ chord }) => chord.staffIndex === member.chord.staffIndex);
    return voice && indices && isOnOneStaff ? { measure, voice, indices, members } : undefined;
}

/** The file's direction, else the side of a voice that shares its staff, else away from the furthest note. */
function chooseStem(shares: readonly BeamShare[], members: readonly ChordDraft[]): 'up' | 'down' {
    const writtenStem = members.map(({ chord }) => chord.stem).find((stem) => stem === 'up' || stem === 'down');
    if (writtenStem) {
        return writtenStem;
    }
    const { staffIndex } = members[0].chord;
    for (const { measure, voice } of shares) {
        const staffVoices = measure.voices.filter((other) => other === voice || other.staffIndex === staffIndex);
        if (staffVoices.length > 1) {
            return staffVoices.indexOf(voice) % 2 === 0 ? 'up' : 'down';
        }
    }
    const { lineCount = DEFAULT_LINE_COUNT, tuning } = shares[0].measure.staves[staffIndex];
    const positions = members.flatMap(({ chord }) => chord.notes.map((note) => note.staffPosition));
    const isLow = Math.min(...positions) + Math.max(...positions) > 2 * (lineCount - 1);
    return !tuning && (isLow || lineCount === 1) ? 'up' : 'down';
}

function joinShares(shares: readonly BeamShare[]): void {
    const members = shares.flatMap((share) => share.members);
    const stem = chooseStem(shares, members);
    assignSegments(members);
    for (const { chord } of members) {
        chord.stem = stem;
        chord.isBeamedAcrossBarline = true;
    }
    // Within its measure, a chord alone was no group.
    for (const { voice, indices } of shares.filter((share) => share.indices.length === 1)) {
        (voice.beamGroups ??= []).push(indices);
    }
}

/** The voice's first beam, if the file continues it from the previous measure. */
function findIncomingShare(measure: Draft<PartMeasure>, draft: VoiceDraft): BeamShare | undefined {
    const first = draft.chordDrafts.find(isMainNote);
    const value = first?.beamValues?.[0];
    return first && (value === 'continue' || value === 'end') ? findShare(measure, draft, first) : undefined;
}

/** The voice's last beam, if the file leaves it open at the barline. */
function findOutgoingShare(measure: Draft<PartMeasure>, draft: VoiceDraft): BeamShare | undefined {
    const last = draft.chordDrafts.findLast(isMainNote);
    const value = last?.beamValues?.[0];
    const isEndedOnRest = draft.chordDrafts.at(-1)?.beamValues?.[0] === 'end';
    return last && !isEndedOnRest && (value === 'begin' || value === 'continue')
        ? findShare(measure, draft, last)
        : undefined;
}

/** Joins the beams of one part that the file continues across barlines. The staff positions must be resolved. */
export function joinBeamsAcrossBarlines(
    drafts: readonly MeasureDraft[],
    measures: readonly Draft<PartMeasure>[],
): void {
    const beams: BeamShare[][] = [];
    // By voice id.
    let openBeams = new Map<string, BeamShare[]>();
    drafts.forEach(({ voices }, index) => {
        const previousBeams = openBeams;
        openBeams = new Map();
        for (const draft of voices) {
            const beam = previousBeams.get(draft.id);
            const incoming = beam && findIncomingShare(measures[index], draft);
            const isJoined = incoming && incoming.members[0].chord.staffIndex === beam[0].members[0].chord.staffIndex;
            if (isJoined) {
                beam.push(incoming);
            }
            const outgoing = findOutgoingShare(measures[index], draft);
            if (outgoing && isJoined && outgoing.members[0] === incoming.members[0]) {
                openBeams.set(draft.id, beam);
            } else if (outgoing) {
                const shares = [outgoing];
                beams.push(shares);
                openBeams.set(draft.id, shares);
            }
        }
    });
    beams.filter((shares) => shares.length > 1).forEach(joinShares);
}

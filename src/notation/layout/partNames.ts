import type { Part, PartGroup } from '../model';
import type { PartSelection } from './partSelection';

const MAX_UNABBREVIATED_LENGTH = 5;
const ABBREVIATED_LENGTH = 3;
// For names whose first letters would be ambiguous or unusual.
const ABBREVIATIONS = new Map([
    ['violin', 'Vln.'],
    ['violino', 'Vln.'],
    ['violins', 'Vln.'],
    ['viola', 'Vla.'],
    ['violas', 'Vla.'],
    ['violoncello', 'Vc.'],
    ['violoncellos', 'Vc.'],
    ['contrabass', 'Cb.'],
    ['contrabassoon', 'Cbsn.'],
    ['bassoon', 'Bsn.'],
    ['trumpet', 'Tpt.'],
    ['trombone', 'Tbn.'],
    ['piano', 'Pno.'],
    ['guitar', 'Gtr.'],
]);

function abbreviateWord(word: string): string {
    const shortened = word.length > MAX_UNABBREVIATED_LENGTH ? `${word.slice(0, ABBREVIATED_LENGTH)}.` : word;
    return ABBREVIATIONS.get(word.toLowerCase()) ?? shortened;
}

function abbreviateName(name: string): string {
    return /^(soprano|alto|tenor|bass)$/i.test(name) ? name[0] : name.split(/\s+/).map(abbreviateWord).join(' ');
}

function formatName({ name = '', abbreviation }: Part | PartGroup, isAbbreviated: boolean): string {
    return (isAbbreviated ? abbreviation || abbreviateName(name) : name).replace(/\s+/g, ' ').trim();
}

/** One for each selected part: in full on the first system, abbreviated afterwards, and empty where none is needed. */
export function listPartNames({ parts, score }: PartSelection, isFirstSystem: boolean): string[] {
    // A soloist and a keyboard are told apart by the brace.
    const isAccompaniedSolo = parts.length === 2 && parts[0].part.staffCount !== parts[1].part.staffCount;
    const areNeeded = parts.length > 1 && (isFirstSystem || !isAccompaniedSolo);
    return parts.map(({ part, partIndex }) => {
        if (!areNeeded || part.isNameHidden) {
            return '';
        }
        const name = formatName(part, !isFirstSystem);
        const group = score.header.partGroups.findLast(
            (candidate) =>
                candidate.name && candidate.firstPartIndex <= partIndex && candidate.lastPartIndex >= partIndex,
        );
        // A part that is only numbered, as in "Horns 1", takes the rest of its name from its group.
        return group && /^[\dIV .,&]+$/.test(name) ? `${formatName(group, !isFirstSystem)} ${name}` : name;
    });
}

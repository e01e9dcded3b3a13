import type { ScoreHeader } from '../../notation/model';

/** Names repeat in many files ("Violin", "Violin"), so repeated ones are numbered. */
export function listPartNames({ parts }: ScoreHeader): string[] {
    const names = parts.map((part) => part.name.replace(/\s+/g, ' '));
    return names.map((name, index) => {
        const isRepeated = names.indexOf(name) !== names.lastIndexOf(name);
        return isRepeated ? `${name} ${names.slice(0, index + 1).filter((other) => other === name).length}` : name;
    });
}

export function describeShownParts(header: ScoreHeader, partIds: readonly string[]): string {
    if (partIds.length === header.parts.length) {
        return 'Full score';
    }
    const partIndex = header.parts.findIndex(({ id }) => id === partIds[0]);
    return partIds.length === 1 ? listPartNames(header)[partIndex] : `${partIds.length} parts`;
}

import type { ScoreHeader } from '../../src/notation/model';

export class UnknownPartError extends Error {}

/** The ids of the requested parts in score order; all of them when `partIds` is absent. */
export function selectPartIds(header: ScoreHeader, partIds: readonly string[] | undefined): string[] {
    const allIds = header.parts.map((part) => part.id);
    const unknownId = partIds?.find((id) => !allIds.includes(id));
    if (unknownId !== undefined) {
        throw new UnknownPartError(`No part has id=${unknownId}; the score has ${allIds.join(', ')}`);
    }
    return allIds.filter((id) => partIds?.includes(id) ?? true);
}

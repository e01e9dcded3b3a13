/** How the notes of one part's measure correspond to the next edition's. `part` and `measure` are the old ones. */
export interface NoteMapping {
    readonly part: string;
    readonly measure: number;
    /** The new `noteIndex` of each old note; null when it was removed. */
    readonly noteIndices: (number | null)[];
}

export interface NoteReference {
    readonly part: string;
    readonly measure: number;
    readonly noteIndex: number | null;
}

/** How one edition of a score corresponds to the next, version `fromVersion + 1`. */
export interface MeasureMapping {
    readonly fromVersion: number;
    /** The new position of each old measure; null when it was removed. */
    readonly measures: readonly (number | null)[];
    /** New part ids by old id. A part that is absent kept its id. */
    readonly parts?: Readonly<Record<string, string>> | null;
    /** In a measure that is absent, every note kept its index. */
    readonly notes?: readonly NoteMapping[] | null;
}

type MeasureMappings = readonly MeasureMapping[] | null | undefined;

// The mappings of every edition are part of the score's record, which has to fit in one push.
const MAX_NOTE_MAPPING_CHARACTERS = 600_000;

/** Appends `mapping` with as many of its `notes` as fit in half of the remaining size, which leaves later editions some. */
export function appendMapping<Mapping extends MeasureMapping>(
    mappings: readonly Mapping[],
    mapping: Mapping,
): Mapping[] {
    const usedCharacters = JSON.stringify(mappings.map(({ notes }) => notes)).length;
    let freeCharacters = (MAX_NOTE_MAPPING_CHARACTERS - usedCharacters) / 2;
    const notes: NoteMapping[] = [];
    for (const noteMapping of mapping.notes ?? []) {
        freeCharacters -= JSON.stringify(noteMapping).length;
        if (freeCharacters < 0) {
            break;
        }
        notes.push(noteMapping);
    }
    return [...mappings, { ...mapping, notes }];
}

function listMappingsFrom(mappings: MeasureMappings, fromVersion: number): MeasureMapping[] {
    return (mappings ?? [])
        .filter((mapping) => mapping.fromVersion >= fromVersion)
        .sort((first, second) => first.fromVersion - second.fromVersion);
}

/** The current position of the measure that was at `position` in `fromVersion`; null when it is gone. */
export function mapMeasure(mappings: MeasureMappings, fromVersion: number, position: number): number | null {
    return listMappingsFrom(mappings, fromVersion).reduce<number | null>(
        (current, { measures }) => (current === null ? null : (measures[current - 1] ?? null)),
        position,
    );
}

/** Like `mapMeasure`, but a removed measure becomes the next one that remains or, at the end, the last. */
export function mapMeasureOrNearest(mappings: MeasureMappings, fromVersion: number, position: number): number {
    return listMappingsFrom(mappings, fromVersion).reduce(
        (current, { measures }) =>
            measures.find((target, index) => index >= current - 1 && target !== null) ??
            measures.findLast((target) => target !== null) ??
            1,
        position,
    );
}

function getNextPartId(partId: string, { parts }: MeasureMapping): string {
    return parts && Object.hasOwn(parts, partId) ? parts[partId] : partId;
}

/** The current id of the part that had `partId` in `fromVersion`. */
export function mapPartId(mappings: MeasureMappings, fromVersion: number, partId: string): string {
    return listMappingsFrom(mappings, fromVersion).reduce(getNextPartId, partId);
}

/** The current `noteIndex` of a note of `fromVersion`; null when it is gone. */
export function mapNoteIndex(mappings: MeasureMappings, fromVersion: number, note: NoteReference): number | null {
    let { part, measure, noteIndex } = note;
    for (const mapping of listMappingsFrom(mappings, fromVersion)) {
        const nextMeasure = mapping.measures[measure - 1] ?? null;
        if (noteIndex === null || nextMeasure === null) {
            return null;
        }
        const changed = mapping.notes?.find((candidate) => candidate.measure === measure && candidate.part === part);
        noteIndex = changed ? (changed.noteIndices[noteIndex] ?? null) : noteIndex;
        part = getNextPartId(part, mapping);
        measure = nextMeasure;
    }
    return noteIndex;
}

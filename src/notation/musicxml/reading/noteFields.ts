import type { XmlElement } from '../xml';

/** The children of a `note` that occur at most once. */
type SingleChildName =
    | 'pitch'
    | 'unpitched'
    | 'rest'
    | 'chord'
    | 'grace'
    | 'cue'
    | 'duration'
    | 'voice'
    | 'type'
    | 'accidental'
    | 'stem'
    | 'notehead'
    | 'staff';

export interface NoteFields extends Record<SingleChildName | 'timeModification', XmlElement | undefined> {
    dotCount: number;
    /** The `tie`, `beam`, `notations` and `lyric` children. */
    readonly repeatedChildren: XmlElement[];
}

/** Sorts a note's children in one pass. Every result has the same keys, which keeps later reads fast. */
export function collectNoteFields(element: XmlElement): NoteFields {
    const fields: NoteFields = {
        pitch: undefined,
        unpitched: undefined,
        rest: undefined,
        chord: undefined,
        grace: undefined,
        cue: undefined,
        duration: undefined,
        voice: undefined,
        type: undefined,
        accidental: undefined,
        stem: undefined,
        notehead: undefined,
        staff: undefined,
        timeModification: undefined,
        dotCount: 0,
        repeatedChildren: [],
    };
    for (const child of element.children) {
        const { name } = child;
        switch (name) {
            case 'pitch':
            case 'duration':
            case 'voice':
            case 'type':
            case 'stem':
            case 'staff':
            case 'rest':
            case 'chord':
            case 'accidental':
            case 'notehead':
            case 'unpitched':
            case 'grace':
            case 'cue':
                fields[name] = child;
                break;
            case 'beam':
            case 'notations':
            case 'lyric':
            case 'tie':
                fields.repeatedChildren.push(child);
                break;
            case 'dot':
                fields.dotCount++;
                break;
            case 'time-modification':
                fields.timeModification = child;
                break;
        }
    }
    return fields;
}

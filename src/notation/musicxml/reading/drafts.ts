import type {
    BarlineStyle,
    Chord,
    ChordSymbol,
    Clef,
    Direction,
    DynamicChange,
    InnerBarline,
    Interval,
    KeySignature,
    Lyric,
    MeasureStyle,
    Navigation,
    Note,
    Pitch,
    Placement,
    SpannerShape,
    TempoChange,
    TimeSignature,
} from '../../model';
import type { Draft } from '../../model/draft';

// What one part's measure says, before it is related to its neighbours and to the other parts.

export interface NoteDraft {
    readonly note: Draft<Note>;
    /** The written pitch, or where an unpitched note is displayed. */
    readonly displayPitch: Pitch | undefined;
    startsTie: boolean;
    stopsTie: boolean;
    tiePlacement?: Placement;
    isTieDashed?: boolean;
    /** From 1 at the top line. */
    stringNumber?: number;
    fret?: number;
}

export interface TupletMark {
    readonly type: 'start' | 'stop';
    readonly number: string;
    readonly actualCount: number | undefined;
    readonly normalCount: number | undefined;
    readonly shownNumbers: string;
    readonly hasBracket: boolean | undefined;
    readonly placement: Placement | undefined;
}

export interface TimeModification {
    readonly actualCount: number;
    readonly normalCount: number;
}

export interface LyricDraft {
    readonly verseKey: string;
    readonly verseName: string | undefined;
    /** Absent when the element only continues or stops a melisma line. */
    readonly lyric: Draft<Lyric> | undefined;
    readonly extend: 'start' | 'continue' | 'stop' | undefined;
}

export interface ChordDraft {
    readonly chord: Draft<Chord>;
    readonly voiceId: string;
    readonly noteDrafts: NoteDraft[];
    readonly restDisplayPitch: Pitch | undefined;
    readonly timeModification: TimeModification | undefined;
    /** The file's beam values by level, from 0. */
    beamValues?: string[];
    tupletMarks?: TupletMark[];
    lyricDrafts?: LyricDraft[];
}

export interface VoiceDraft {
    readonly id: string;
    readonly chordDrafts: ChordDraft[];
}

export interface SpannerMark {
    readonly type: 'start' | 'stop';
    /** Marks pair up when their keys are equal. */
    readonly key: string;
    /** A stop's shape is used only for what the start cannot know. */
    readonly shape: SpannerShape;
    readonly onset: number;
    readonly staffIndex: number;
    readonly voiceId?: string;
    readonly noteIndex?: number;
    readonly placement?: Placement;
    readonly isHidden?: true;
}

export interface AttributeChange {
    readonly onset: number;
    /** Absent when the change applies to all staves. */
    readonly staffIndex: number | undefined;
    readonly clef?: Clef;
    readonly key?: KeySignature;
    readonly time?: TimeSignature;
    readonly transposition?: Interval;
    readonly lineCount?: number;
    readonly tuning?: readonly number[];
    /** Null ends the current style. */
    readonly style?: Pick<MeasureStyle, 'kind' | 'measureCount'> | null;
    readonly hasSlashNoteheads?: boolean;
}

export interface EndingMark {
    readonly type: 'start' | 'stop' | 'discontinue';
    readonly numbers: readonly number[];
    /** Absent when the file leaves it to the numbers; empty for a hidden bracket. */
    readonly text: string | undefined;
}

export interface BarlineDraft {
    readonly location: 'left' | 'right';
    readonly style: BarlineStyle | undefined;
    readonly repeat: 'forward' | 'backward' | undefined;
    readonly repeatCount: number | undefined;
    readonly repeatsAfterJump: boolean;
    readonly hasFermata: boolean;
    readonly ending: EndingMark | undefined;
}

export interface MeasureDraft {
    readonly label: string;
    readonly isImplicit: boolean;
    readonly voices: VoiceDraft[];
    /** The latest time that a `forward` element reaches. */
    forwardEnd: number;
    /** The length of the multi-measure rest that the file starts here. */
    multipleRestCount?: number;
    readonly attributeChanges: AttributeChange[];
    readonly directions: Draft<Direction>[];
    readonly systemDirections: Draft<Direction>[];
    readonly chordSymbols: Draft<ChordSymbol>[];
    readonly spannerMarks: SpannerMark[];
    readonly barlines: BarlineDraft[];
    readonly innerBarlines: Draft<InnerBarline>[];
    readonly tempos: TempoChange[];
    readonly dynamicChanges: DynamicChange[];
    readonly navigation: Draft<Navigation>;
}

export interface PartDraft {
    readonly measures: MeasureDraft[];
    /** Duration units per quarter note, as last set. */
    divisions: number;
    staffCount: number;
    staffSymbol?: string;
    hasBeams: boolean;
    hasTupletMarks: boolean;
    hasPitchedNotes: boolean;
    hasUnpitchedNotes: boolean;
    lyricSyllableCount: number;
    readonly undrawnFeatures: Set<string>;
}

/** Where in a part an element is being read. */
export interface ReadContext {
    readonly part: PartDraft;
    readonly measure: MeasureDraft;
    /** The current time in quarter notes. */
    onset: number;
}

export function createPartDraft(): PartDraft {
    return {
        measures: [],
        divisions: 1,
        staffCount: 1,
        hasBeams: false,
        hasTupletMarks: false,
        hasPitchedNotes: false,
        hasUnpitchedNotes: false,
        lyricSyllableCount: 0,
        undrawnFeatures: new Set(),
    };
}

export function createMeasureDraft(label: string, isImplicit: boolean): MeasureDraft {
    return {
        label,
        isImplicit,
        voices: [],
        forwardEnd: 0,
        attributeChanges: [],
        directions: [],
        systemDirections: [],
        chordSymbols: [],
        spannerMarks: [],
        barlines: [],
        innerBarlines: [],
        tempos: [],
        dynamicChanges: [],
        navigation: {},
    };
}

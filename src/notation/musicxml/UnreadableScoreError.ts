const EXPLANATIONS = {
    inaccessible: 'The file could not be opened.',
    empty: 'The file is empty.',
    tooLarge: 'The file is larger than 20 MB.',
    archiveTooLarge: 'The file unpacks to more than 100 MB.',
    tooComplex: 'The score has more parts, measures or notes in one measure than Rastrum can show.',
    pdf: 'This is a PDF. Export the score as MusicXML from a notation program.',
    midi: 'This is a MIDI file. Export the score as MusicXML from a notation program.',
    museScore: 'This is a MuseScore file. In MuseScore, choose File, Export, MusicXML.',
    notMusicXml: 'The file holds something other than a MusicXML score.',
    noScoreInArchive: 'The archive holds no MusicXML score.',
    damagedArchive: 'The compressed file is damaged or cut off.',
    unsupportedEncoding: 'The file uses a text encoding that Rastrum cannot read. Export it as UTF-8.',
    cutOff: 'The file is cut off before its end.',
    malformed: 'The file is damaged. Export it again from the notation program.',
    entityDeclaration: 'The file defines its own XML entities, which a score does not need.',
    nestedTooDeeply: 'The file is nested more deeply than any score.',
    noMeasures: 'The score has no measures.',
} as const;

export type RefusalCode = keyof typeof EXPLANATIONS;

/** A refused file. `message` and `explanation` are both shown to the user. */
export class UnreadableScoreError extends Error {
    readonly code: RefusalCode;
    readonly explanation: string;

    constructor(code: RefusalCode, options?: ErrorOptions) {
        super('Not a readable MusicXML file', options);
        this.name = 'UnreadableScoreError';
        this.code = code;
        this.explanation = EXPLANATIONS[code];
    }
}

import type { ScoreSource } from './builder/scoreSource';

const CLARINET = `
    !p F#4:8( G4 A4 | B4:4. A4:8 B4 E5 D5 B4 | A4 G4 E4:4) r:8 G4( B4 C5 |
    !< D5:4. E5:8 !| D5 B4 G4 B4 | !> A4:2) !| r:8 F#4( G4 A4 |
    B4:4. A4:8 B4 E5 D5 B4 | A4 G4 E4:4) r:8 F#4( G4 A4 | B4:4. C5:8 B4 A4 G4 A4 | G4:2) r:8 !< D5( E5 F#5 !| |
    mark=A !mf G5:4. F#5:8 F#5 E5 D5 E5 | D5 B4 G4:4) r:8 D5( E5 F#5 |
    G5:4. F#5:8 F#5 E5 D5 B4 | A4:2) r:8 !< D5 D5 D5 !| |
    !f B5:4.( A5:8 A5 G5 E5 G5 | !> D5 B4 G4:4) !| r:8 !p F#4( G4 A4 |
    "poco_rit." B4 E5 D5 B4 A4 G4 E4 F#4 | !pp G4:2)~ G4:8^`;

export const LONDONDERRY_AIR: ScoreSource = {
    title: 'Londonderry Air',
    composer: 'Traditional Irish',
    fifths: -1,
    tempo: { text: 'Andante espressivo', bpm: 60 },
    hasPickup: true,
    parts: [
        {
            name: 'Clarinet in B♭',
            abbreviation: 'Cl.',
            transposition: { steps: -1, semitones: -2 },
            fifths: 1,
            staves: [{ voices: [CLARINET] }],
        },
    ],
};

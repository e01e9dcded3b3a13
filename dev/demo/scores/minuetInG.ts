import type { ScoreSource } from './builder/scoreSource';

const RIGHT_HAND_OPENING = `
    D5:4 G4:8( A4 B4 C5 | D5:4) G4' G4' | E5 C5:8( D5 E5 F#5 | G5:4) G4' G4' |
    C5 D5:8( C5 B4 A4 | B4:4) C5:8( B4 A4 G4 |`;

const RIGHT_HAND = `
    !mf ${RIGHT_HAND_OPENING} F#4:4) G4:8( A4 B4 G4 | A4:2.) |
    !p ${RIGHT_HAND_OPENING} A4:4) B4:8( A4 G4 F#4 | G4:2.) :|:
    !mf B5:4 G5:8( A5 B5 G5 | A5:4) D5:8( E5 F#5 D5 | G5:4) E5:8( F#5 G5 D5 | C#5:4) B4:8( C#5 A4:4) |
    !< A4:8( B4 C#5 D5 E5 F#5 !| | !f G5:4) F#5' E5' | F#5' A4' C#5' | D5:2. |
    !p D5:4 G4:8( F#4 G4:4) | E5 G4:8( F#4 G4:4) | D5( C5 B4) | A4:8( G4 F#4 G4 A4:4) |
    !< D4:8( E4 F#4 G4 A4 B4 !| | !mf C5:4) B4' A4' | B4:8( D5) G4:4' F#4' | B3+D4+G4:2. :|`;

const LEFT_HAND = `
    G3+B3+D4:2 A3:4 | B3:2. | C4 | B3 | A3 | G3 | D4:4 B3 G3 | D4 D3:8 C4 B3 A3 |
    B3:2 A3:4 | G3 B3 G3 | C4:2. | B3:4 C4:8 B3 A3 G3 | A3:2 F#3:4 | G3:2 B3:4 | C4 D4 D3 | G3:2 G2:4 :|:
    G3:2. | F#3 | E3:4 G3 E3 | A3:2 A2:4 | A3:2. | B3:4 D4 C#4 | D4 F#3 A3 | D4 D3 C4 |
    B3 D4 B3 | C4 E4 C4 | B3 A3 G3 | D4:2 r:4 | D3:2 F#3:4 | E3 G3 F#3 | G3 B2 D3 | G3 D3 G2 :|`;

export const MINUET_IN_G: ScoreSource = {
    title: 'Minuet in G',
    composer: 'Christian Petzold',
    fifths: 1,
    time: '3/4',
    tempo: { text: 'Allegretto', bpm: 120 },
    parts: [{ name: 'Piano', staves: [{ voices: [RIGHT_HAND] }, { clef: 'F', voices: [LEFT_HAND] }] }],
};

import type { ScoreSource } from './builder/scoreSource';

const RIGHT_HAND_THEME = `
    E5:16 D#5 E5 B4 D5 C5 | A4:8) r:16 C4( E4 A4 | B4:8) r:16 E4( G#4 B4 | C5:8) r:16 E4( E5 D#5 |
    E5 D#5 E5 B4 D5 C5 | A4:8) r:16 C4( E4 A4 | B4:8) r:16 E4( C5 B4) |`;

const RIGHT_HAND = `
    !pp E5:16( D#5 | ${RIGHT_HAND_THEME} [1 A4:4 :| [2 A4:8 r:16 !< B4( C5 D5 !| |:
    !mf E5:8.) G4:16( F5 E5 | D5:8.) F4:16( E5 D5 | !> C5:8.) E4:16( D5 C5 !| | !p B4:8) r:16 E4( E5) r |
    r E5( E6) r r D#5( | E5:8) r:16 !pp D#5( E5 D#5 |
    ${RIGHT_HAND_THEME} [1 A4:8 r:16 B4( C5 D5) :| [2 A4:4.^`;

const A_MINOR = 'A2:16 E3 A3 r r:8';
const E_MAJOR = 'E2:16 E3 G#3 r r:8';
const LEFT_HAND_THEME = `R | ${A_MINOR} | ${E_MAJOR} | ${A_MINOR} | R | ${A_MINOR} | ${E_MAJOR} |`;

const LEFT_HAND = `
    r:8 | ${LEFT_HAND_THEME} [1 A2:16 E3 A3 r :| [2 ${A_MINOR} |:
    C3:16 G3 C4 r r:8 | G2:16 G3 B3 r r:8 | ${A_MINOR} | !ped E2:16 E3 E4 r r clef=G E4( |
    E5) r r D#5( E5) r !up | r D#5( E5) r r:8 |
    clef=F ${LEFT_HAND_THEME} [1 ${A_MINOR} :| [2 A2+E3+A3:4.^`;

export const FUR_ELISE: ScoreSource = {
    title: 'Für Elise',
    composer: 'Ludwig van Beethoven',
    mode: 'minor',
    time: '3/8',
    tempo: { text: 'Poco moto', bpm: 66 },
    hasPickup: true,
    parts: [{ name: 'Piano', staves: [{ voices: [RIGHT_HAND] }, { clef: 'F', voices: [LEFT_HAND] }] }],
};

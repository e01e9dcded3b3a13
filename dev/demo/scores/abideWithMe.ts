import type { ClefName, PartSource, ScoreSource } from './builder/scoreSource';

const VERSES = [
    `A- bide with me; fast falls the e- ven- tide; The dark- ness deep- ens; Lord, with me a- bide.
    When oth- er help- ers fail and com- forts flee, Help of the help- less, O a- bide with me.`,
    `Swift to its close ebbs out life’s lit- tle day; Earth’s joys grow dim, its glo- ries pass a- way;
    Change and de- cay in all a- round I see; O Thou who chang- est not, a- bide with me.`,
];

const SOPRANO = `
    !p G4:2 G4:4 F4 | Eb4:2 Bb4 | C5:4 Bb4 Bb4 Ab4 | G4:1 |
    !< G4:2 Ab4:4 Bb4 !| | !mf C5:2 Bb4 | Ab4:4 F4 G4 A4 | Bb4:1 |
    mark=A !p G4:2 G4:4 F4 | Eb4:2 Bb4 | Bb4:4 Ab4 Ab4 G4 | F4:1 |
    F4:2 G4:4 Ab4 | G4 F4 Eb4 Ab4 | !> G4:2 F4 !| | Eb4:1^ :|`;

const ALTO = `
    !p Eb4:2 D4:4 D4 | Eb4:2 Eb4 | C4:4 D4 Eb4 F4 | Eb4:1 |
    !< Eb4:2 Eb4:4 Eb4 !| | !mf Eb4:2 Eb4 | Eb4:4 F4 Eb4 Eb4 | D4:1 |
    !p Eb4:2 D4:4 D4 | Eb4:2 Eb4 | Eb4:4 Eb4 E4 E4 | F4:1 |
    D4:2 Eb4:4 D4 | Eb4 D4 Eb4 F4 | !> Eb4:2 D4 !| | Eb4:1^ :|`;

const TENOR = `
    !p Bb3:2 Bb3:4 Ab3 | G3:2 Eb3 | Eb3:4 Bb3 Bb3 Bb3 | Bb3:1 |
    !< Bb3:2 Ab3:4 G3 !| | !mf Ab3:2 G3 | C4:4 Bb3 Bb3 Eb3 | F3:1 |
    !p G3:4( Ab3) Bb3 Ab3 | G3:2 Eb4:4( D4) | C4 C4 C4 Bb3 | Ab3:1 |
    Bb3:2 Bb3:4 Bb3 | Bb3 Ab3 G3 C4 | !> Bb3:2. Ab3:4 !| | G3:1^ :|`;

const BASS = `
    !p Eb3:2 Bb2:4 Bb2 | C3:2 G2 | Ab2:4 Bb2 C3 D3 | Eb3:1 |
    !< Eb3:4( D3) C3 Bb2 !| | !mf Ab2:2 Eb3 | F3:4 D3 Eb3 C3 | Bb2:1 |
    !p Eb3:2 Bb2:4 Bb2 | C3:2 G2 | Ab2:4. Bb2:8 C3:4 C3 | F3:1 |
    Ab3:2 G3:4 F3 | Eb3 Bb2 C3 Ab2 | !> Bb2:2 Bb2 !| | Eb3:1^ :|`;

function createVoicePart(name: string, clef: ClefName, voice: string): PartSource {
    return { name, abbreviation: `${name[0]}.`, staves: [{ clef, voices: [voice], lyrics: VERSES }] };
}

export const ABIDE_WITH_ME: ScoreSource = {
    title: 'Abide with Me',
    composer: 'William Henry Monk',
    lyricist: 'Henry Francis Lyte',
    fifths: -3,
    tempo: { text: 'Andante', bpm: 88 },
    hasBracket: true,
    parts: [
        createVoicePart('Soprano', 'G', SOPRANO),
        createVoicePart('Alto', 'G', ALTO),
        createVoicePart('Tenor', 'G8', TENOR),
        createVoicePart('Bass', 'F', BASS),
    ],
};

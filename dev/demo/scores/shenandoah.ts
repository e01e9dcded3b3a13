import type { ScoreSource } from './builder/scoreSource';

const VOICE = `
    R | R | R | mark=A r:2 r:4 !mp A3 |:
    D4:8 D4 D4:4. E4:8 F#4 A4 | B4:8 A4:4.~ A4:4 !< D5:8( C#5) !| |
    !mf B4:2~ B4:8 A4 B4 A4 | F#4:8 A4:4.~ A4:4 A4 |
    mark=B B4:8 B4 B4:4. F#4:8 A4 F#4 | !> E4:8 D4:4.~ D4:4 !| D4:8( E4) |
    !< F#4:2~ F#4:8 D4 F#4:8. B4:16 !| | !mf A4:2. D4:8. E4:16 |
    !> F#4:4. D4:8 E4:4.( D4:8) !| | !p D4:2. r:4 |
    [1 r:2 r:4 A3 :| [2 R | R^`;

const RIGHT_HAND = `
    !p r:4 A4( D5 C#5 | D4+G4+B4:2) D4+F#4+A4 | D4+F#4:4.( D4:8 B3+E4:4. C#4:8 | A3+D4:1) |:
    r:8 A3( D4 F#4 A3+D4+F#4:2) | B3+D4+G4:4( A3+D4+F#4~ A3+D4+F#4:2) |
    r:8 B3( D4 G4 B3+D4+G4:2) | r:8 A3( D4 F#4 A3+C#4+F#4:2) |
    !mp r:8 B3( D4 F#4 A3+C#4+F#4:2) | r:8 G3( B3 D4 G3+B3+D4:2) |
    r:8 A3( D4 F#4 B3+D4+F#4:2) | A3+C#4+F#4:2 B3+D4+G4 |
    !> A3+D4+F#4:2 G3+C#4+E4 !| | !p r:8 A3( D4 E4 F#4:4 A4) |
    [1 D4+G4+B4:2( D4+F#4+A4) :| [2 "rit." !> D4+G4+B4:2( D4+G4+Bb4 !| | !pp D4+F#4+A4+D5:1)^`;

const LEFT_HAND = `
    D2:8( A2 D3 F#3 A3:2) | G2:8( D3 G3:4) D2:8( A2 F#3:4) | A2:2 A2+G3 | D2:8( A2 D3 E3 F#3:2) |:
    D2+D3:1 | G2:4 D3 A2 D2 | G2+D3:1 | D3:2 C#3 |
    B2:2 F#2 | G2+D3:1 | D3:2 B2 | F#2:2 G2 |
    A2:2 A1+A2 | D2+A2:1 |
    [1 G2:8( D3 G3:4) D2:8( A2 F#3:4) :| [2 G2:8( D3 G3:4) G2:8( D3 G3:4) | D2+A2+F#3:1^`;

export const SHENANDOAH: ScoreSource = {
    title: 'Shenandoah',
    composer: 'Traditional American',
    fifths: 2,
    tempo: { text: 'Slowly, with longing', bpm: 63 },
    parts: [
        {
            name: 'Voice',
            abbreviation: 'V.',
            staves: [
                {
                    voices: [VOICE],
                    lyrics: [
                        `Oh, Shen- an- doah, I long to hear you, A- way, you roll- ing riv- er.
                        Oh, Shen- an- doah, I long to hear you, A- way, I’m bound a- way,
                        ’Cross the wide Mis- sou- ri. Oh,`,
                        `_ Shen- an- doah, I love your daugh- ter, A- way, you roll- ing riv- er.
                        For her I’d cross your roam- ing wa- ter, A- way, I’m bound a- way,
                        ’Cross the wide Mis- sou- ri. _`,
                    ],
                },
            ],
        },
        {
            name: 'Piano',
            abbreviation: 'Pno.',
            staves: [{ voices: [RIGHT_HAND] }, { clef: 'F', voices: [LEFT_HAND] }],
        },
    ],
};

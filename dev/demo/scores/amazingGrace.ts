import type { ScoreSource } from './builder/scoreSource';

const MELODY = `
    D4:4 | @G G4:2 B4:8( G4) | @G7/B B4:2 A4:4 | @C G4:2 E4:4 | @G D4:2 D4:4 |
    @Em G4:2 B4:8( G4) | @A7 B4:2 A4:4 | @D D5:2.~ | @D7 D5:2 B4:4 |
    @G D5:4.( B4:8) D5( B4) | @G7/B G4:2 D4:4 | @C E4:4.( G4:8) G4( E4) | @G D4:2 D4:4 |
    @Em7 G4:2 B4:8( G4) | @G/D B4:2 @D7 A4:4 | @C G4:2.~ | @G G4:2 :|`;

export const AMAZING_GRACE: ScoreSource = {
    title: 'Amazing Grace',
    composer: 'Traditional American',
    lyricist: 'John Newton',
    fifths: 1,
    time: '3/4',
    tempo: { text: 'Moderately', bpm: 84 },
    hasPickup: true,
    parts: [
        {
            name: 'Voice',
            staves: [
                {
                    voices: [MELODY],
                    lyrics: [
                        `A- maz- ing grace! How sweet the sound That saved a wretch like me!
                        I once was lost, but now am found, Was blind, but now I see.`,
                        `’Twas grace that taught my heart to fear, And grace my fears re- lieved;
                        How pre- cious did that grace ap- pear The hour I first be- lieved.`,
                    ],
                },
            ],
        },
    ],
};

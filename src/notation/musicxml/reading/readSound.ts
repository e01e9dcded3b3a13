import type { DirectionItem } from '../../model';
import { parseNumber } from '../xml';
import type { XmlElement } from '../xml';
import type { MeasureDraft } from './drafts';

const MIN_TEMPO_BPM = 1;
const MAX_TEMPO_BPM = 2000;
// MusicXML gives `dynamics` as a percentage of this velocity.
const FORTE_VELOCITY = 90;
const MAX_VELOCITY = 127;
// The loud start of fp, sfzp and the like, whose remainder is the level that follows.
const FORTE_PIANO_ATTACK = /^[sr]?f+z?(?=p)/;
// Accents such as sfz are absent: they do not change the level of the notes that follow.
const DYNAMIC_VELOCITIES = new Map([
    ['pppppp', 8],
    ['ppppp', 10],
    ['pppp', 14],
    ['ppp', 20],
    ['pp', 33],
    ['p', 49],
    ['mp', 64],
    ['mf', 80],
    ['f', 96],
    ['ff', 112],
    ['fff', 124],
    ['ffff', 127],
    ['fffff', 127],
    ['ffffff', 127],
]);

export function addTempo(bpm: number | undefined, onset: number, measure: MeasureDraft): void {
    if (bpm !== undefined && bpm >= MIN_TEMPO_BPM && bpm <= MAX_TEMPO_BPM) {
        measure.tempos.push({ onset, bpm });
    }
}

export function addDynamicChanges(items: readonly DirectionItem[], onset: number, measure: MeasureDraft): void {
    for (const item of items) {
        const velocity =
            item.kind === 'dynamic' ? DYNAMIC_VELOCITIES.get(item.text.replace(FORTE_PIANO_ATTACK, '')) : undefined;
        if (velocity) {
            measure.dynamicChanges.push({ onset, velocity });
        }
    }
}

/** Reads a level that no dynamic mark accompanies. */
export function readSoundDynamics(element: XmlElement, onset: number, measure: MeasureDraft): void {
    const percentage = parseNumber(element.attributes.dynamics);
    if (percentage !== undefined && percentage > 0) {
        const velocity = Math.min(Math.ceil((percentage * FORTE_VELOCITY) / 100), MAX_VELOCITY);
        measure.dynamicChanges.push({ onset, velocity });
    }
}

/** Reads the tempo and the jumps of a `sound` element. */
export function readSound(element: XmlElement, onset: number, measure: MeasureDraft): void {
    const { tempo, segno, coda, dacapo, dalsegno, tocoda, fine } = element.attributes;
    const { navigation } = measure;
    addTempo(parseNumber(tempo), onset, measure);
    navigation.segno = segno ?? navigation.segno;
    navigation.coda = coda ?? navigation.coda;
    navigation.dalSegno = dalsegno ?? navigation.dalSegno;
    navigation.toCoda = tocoda ?? navigation.toCoda;
    navigation.daCapo ||= dacapo === 'yes' || undefined;
    navigation.fine ||= (fine !== undefined && fine !== 'no') || undefined;
}

import type { Direction, DirectionItem, Navigation, Placement } from '../../model';
import type { Draft } from '../../model/draft';
import { findChild, getChildText, isHidden, listChildren, normalizeLine, parseNumber } from '../xml';
import type { XmlElement } from '../xml';
import { getMetronomeBpm, readDynamics, readMetronome, readWords } from './directionItems';
import { readDirectionSpanner } from './directionSpanners';
import type { MeasureDraft, PartDraft, ReadContext } from './drafts';
import { addDynamicChanges, addTempo, readSound, readSoundDynamics } from './readSound';
import { readOffsetOnset, readPlacement, registerStaff } from './values';

// Quarter notes. A smaller offset only moves a sign on the page.
const MIN_MUSICAL_OFFSET = 0.25;
// `default-y` is in tenths of a staff space above the top line.
const STAFF_MIDDLE_TENTHS = -20;

const DA_CAPO = /^\(?(d\. ?c\b|dc al\b|da capo\b)|\b(d\. ?c\.|da capo)( al (fine|coda))?\.?$/i;
const DAL_SEGNO = /^\(?(d\. ?s\b|ds al\b|dal segno\b)/i;
const TO_CODA = /^(to|al|alla) coda\b/i;
const FINE = /^\(?fine[.)]?$/i;
const SEGNO_HEADING = /^segno$/i;
const CODA_HEADING = /^coda\.?$/i;
const BARE_NUMBER = /^[\d\s.=]+$/;
const TEMPO_TERMS =
    'grave|larg(o|hetto|amente)|lento|adagi(o|etto)|andant(e|ino)|moderato|allegr(o|etto)|vivace|vivo|presto|' +
    'prestissimo|tempo|rit|riten|ritenuto|ritard|ritardando|rall|rallentando|accel|accelerando|stringendo|' +
    'allargando|mosso|langsam|schnell|lebhaft|m[aä](ss|ß)ig|bewegt|lent|vif|slowly|moderately|rubato';
const TEMPO_WORDS = new RegExp(`^((a|in|un|poco|molto|pi[uù]|meno|sehr|etwas) )*(${TEMPO_TERMS})\\b`, 'i');

const UNDRAWN_DIRECTIONS = new Map([
    ['harp-pedals', 'Harp pedal diagrams'],
    ['damp', 'Damping signs'],
    ['damp-all', 'Damping signs'],
    ['eyeglasses', 'Eyeglasses signs'],
    ['string-mute', 'String mute signs'],
    ['scordatura', 'Scordatura'],
    ['image', 'Images'],
    ['principal-voice', 'Principal voice brackets'],
    ['percussion', 'Percussion pictograms'],
    ['accordion-registration', 'Accordion registrations'],
    ['staff-divide', 'Staff division arrows'],
    ['symbol', 'Custom symbols'],
    ['metronome', 'Metric modulations and swing marks'],
]);

function readItems(element: XmlElement, part: PartDraft): DirectionItem[] {
    const metronome = element.name === 'metronome' ? readMetronome(element) : undefined;
    if (metronome) {
        return [metronome];
    }
    switch (element.name) {
        case 'words':
            return readWords(element);
        case 'dynamics':
            return readDynamics(element);
        case 'rehearsal':
            return element.text.trim() ? [{ kind: 'rehearsal', text: normalizeLine(element.text) }] : [];
        case 'segno':
        case 'coda':
            return [{ kind: element.name }];
    }
    const undrawnFeature = UNDRAWN_DIRECTIONS.get(element.name);
    if (undrawnFeature) {
        part.undrawnFeatures.add(undrawnFeature);
    }
    return [];
}

function inferPlacement(element: XmlElement): Placement | undefined {
    const height = parseNumber(element.attributes['default-y']);
    if (height === undefined) {
        return readPlacement(element);
    }
    return height > STAFF_MIDDLE_TENTHS ? 'above' : 'below';
}

/** Many files have only the words and signs of a jump, with no `sound` element. Returns whether `text` is one. */
function readJumpWords(text: string, navigation: Draft<Navigation>): boolean {
    if (DAL_SEGNO.test(text)) {
        navigation.dalSegno ??= '';
    } else if (DA_CAPO.test(text)) {
        navigation.daCapo = true;
    } else if (TO_CODA.test(text)) {
        navigation.toCoda ??= '';
    } else if (FINE.test(text)) {
        navigation.fine = true;
    } else {
        return false;
    }
    return true;
}

/** Files `direction` under the system when every part needs to see it, and under its own part otherwise. */
function addDirection(direction: Draft<Direction>, sound: XmlElement | undefined, measure: MeasureDraft): void {
    const kinds = direction.items.map((item) => item.kind);
    const text = normalizeLine(direction.items.map((item) => (item.kind === 'words' ? item.text : '')).join(' '));
    const { tempo, dacapo, dalsegno, tocoda, fine } = sound?.attributes ?? {};
    const isJump = readJumpWords(text, measure.navigation) || (dacapo ?? dalsegno ?? tocoda ?? fine) !== undefined;
    const isSegno = !isJump && (kinds.includes('segno') || SEGNO_HEADING.test(text));
    const isCoda = !isJump && (kinds.includes('coda') || CODA_HEADING.test(text));
    const isTempo =
        kinds.includes('metronome') || (!kinds.includes('dynamic') && (tempo !== undefined || TEMPO_WORDS.test(text)));
    if (isSegno) {
        measure.navigation.segno ??= '';
    }
    if (isCoda) {
        measure.navigation.coda ??= '';
    }
    if (isJump || isTempo || isSegno || isCoda || kinds.includes('rehearsal')) {
        const tempoRole = isTempo ? 'tempo' : undefined;
        const role = isJump ? 'jump' : tempoRole;
        measure.systemDirections.push({ ...direction, staffIndex: 0, placement: 'above', role });
    } else {
        measure.directions.push(direction);
    }
}

/** Transcribers shape rubato with tempo changes whose text is a bare number, not meant for the player. */
function isPlaybackTempoLabel(items: readonly DirectionItem[], sound: XmlElement | undefined): boolean {
    return (
        sound?.attributes.tempo !== undefined &&
        items.every((item) => item.kind === 'words' && BARE_NUMBER.test(item.text))
    );
}

function readPlayback(
    items: readonly DirectionItem[],
    sound: XmlElement | undefined,
    onset: number,
    measure: MeasureDraft,
): void {
    const { tempos, dynamicChanges } = measure;
    const tempoCount = tempos.length;
    const dynamicChangeCount = dynamicChanges.length;
    if (sound) {
        readSound(sound, onset, measure);
    }
    if (tempos.length === tempoCount) {
        addTempo(items.map(getMetronomeBpm).find(Boolean), onset, measure);
    }
    addDynamicChanges(items, onset, measure);
    if (sound && dynamicChanges.length === dynamicChangeCount && items.length === 0) {
        readSoundDynamics(sound, onset, measure);
    }
}

/**
 * A stop placed slightly after a note's onset includes that note, so its offset always counts. An octave shift that is
 * drawn back over earlier notes still applies only from where it is written.
 */
function chooseSpannerOnset(element: XmlElement, writtenOnset: number, onset: number, offsetOnset: number): number {
    const latestOnset = element.attributes.type === 'stop' ? Math.max(onset, offsetOnset) : onset;
    return element.name === 'octave-shift' ? Math.max(latestOnset, writtenOnset) : latestOnset;
}

export function readDirection(element: XmlElement, context: ReadContext): void {
    const { part, measure } = context;
    const offsetOnset = readOffsetOnset(element, context);
    const onset = Math.abs(offsetOnset - context.onset) < MIN_MUSICAL_OFFSET ? context.onset : offsetOnset;
    const staffIndex = registerStaff(getChildText(element, 'staff'), part) ?? 0;
    const filePlacement = readPlacement(element);
    const allItems: DirectionItem[] = [];
    const items: DirectionItem[] = [];
    let placement = filePlacement;

    for (const child of listChildren(element, 'direction-type').flatMap((type) => type.children)) {
        const childPlacement = filePlacement ?? inferPlacement(child);
        const spannerOnset = chooseSpannerOnset(child, context.onset, onset, offsetOnset);
        const marks = readDirectionSpanner(child, { onset: spannerOnset, staffIndex, placement: childPlacement });
        const childItems = marks ? [] : readItems(child, part);
        measure.spannerMarks.push(...(marks ?? []));
        allItems.push(...childItems);
        if (childItems.length > 0 && !isHidden(child)) {
            items.push(...childItems);
            placement ??= childPlacement;
        }
    }

    const sound = findChild(element, 'sound');
    readPlayback(allItems, sound, onset, measure);
    if (items.length > 0 && !isPlaybackTempoLabel(items, sound)) {
        placement ??= items.some((item) => item.kind === 'dynamic') ? 'below' : 'above';
        addDirection({ onset, staffIndex, placement, items }, sound, measure);
    }
}

import { writeElement, writeInstruction, writePitch } from './markup';
import type { VoiceSource } from './scoreSource';

export const DIVISIONS_PER_WHOLE = 64;

export interface VoiceOptions {
    readonly voiceNumber: number;
    readonly staffNumber: number;
    readonly verses: readonly string[];
    /** A full measure, in divisions. */
    readonly measureDuration: number;
}

export interface VoiceMeasure {
    markup: string;
    /** In divisions. */
    duration: number;
    /** The barline token that closes the measure. */
    barline?: string;
    startsRepeat?: boolean;
    endingNumber?: string;
}

interface VoiceState extends VoiceOptions {
    /** The syllables still to be sung, by verse. */
    readonly syllables: string[][];
    readonly hasOpenWord: boolean[];
    value: string;
    dots: string;
    isTied: boolean;
    isSlurred: boolean;
}

const NOTE_TYPES: Readonly<Record<string, string>> = {
    1: 'whole',
    2: 'half',
    4: 'quarter',
    8: 'eighth',
    16: '16th',
    32: '32nd',
};
const NOTE = /^([^:()~'^]+)(?::(1|2|4|8|16|32)(\.*))?([()~'^]*)$/;
const BARLINES = ['|', '||', '|:', ':|', ':|:'];

function writeLyrics(state: VoiceState, isMelisma: boolean): string {
    return state.syllables
        .map((syllables, verseIndex) => {
            const syllable = syllables.shift();
            if (syllable === undefined) {
                throw new Error(`Too few syllables in verse=${state.verses[verseIndex]}`);
            }
            if (syllable === '_') {
                return '';
            }
            const isOpen = syllable.endsWith('-');
            const [openName, closedName] = state.hasOpenWord[verseIndex] ? ['middle', 'end'] : ['begin', 'single'];
            state.hasOpenWord[verseIndex] = isOpen;
            const syllabic = writeElement('syllabic', isOpen ? openName : closedName);
            const text = writeElement('text', isOpen ? syllable.slice(0, -1) : syllable);
            const extend = isMelisma && !isOpen ? '<extend/>' : '';
            return `<lyric number="${verseIndex + 1}">${syllabic}${text}${extend}</lyric>`;
        })
        .join('');
}

function writeChordNotations(signs: string, voiceNumber: number): string {
    return [
        signs.includes(')') ? `<slur type="stop" number="${voiceNumber}"/>` : '',
        signs.includes('(') ? `<slur type="start" number="${voiceNumber}"/>` : '',
        signs.includes("'") ? '<articulations><staccato/></articulations>' : '',
        signs.includes('^') ? '<fermata/>' : '',
    ].join('');
}

function appendChord(token: string, state: VoiceState, measure: VoiceMeasure): void {
    const [, pitchText, value, dots, signs] = NOTE.exec(token) ?? [];
    if (!pitchText) {
        throw new Error(`Invalid note token=${token}`);
    }
    [state.value, state.dots] = value ? [value, dots] : [state.value, state.dots];
    const isMeasureRest = pitchText === 'R';
    const isRest = isMeasureRest || pitchText === 'r';
    const writtenDuration = (DIVISIONS_PER_WHOLE / Number(state.value)) * (2 - 2 ** -state.dots.length);
    const duration = isMeasureRest ? state.measureDuration : writtenDuration;
    const type = isMeasureRest ? '' : `<type>${NOTE_TYPES[state.value]}</type>${'<dot/>'.repeat(state.dots.length)}`;
    const tieTypes = [...(state.isTied ? ['stop'] : []), ...(signs.includes('~') ? ['start'] : [])];
    const writeTies = (name: string): string => tieTypes.map((tieType) => `<${name} type="${tieType}"/>`).join('');
    const hasSyllable = !isRest && !state.isTied && !state.isSlurred;
    const lyrics = hasSyllable ? writeLyrics(state, /[(~]/.test(signs)) : '';

    pitchText.split('+').forEach((pitch, index) => {
        const head = isRest ? `<rest${isMeasureRest ? ' measure="yes"' : ''}/>` : writePitch(pitch);
        const notations = writeTies('tied') + (index === 0 ? writeChordNotations(signs, state.voiceNumber) : '');
        measure.markup +=
            `<note>${index > 0 ? '<chord/>' : ''}${head}<duration>${duration}</duration>${writeTies('tie')}` +
            `<voice>${state.voiceNumber}</voice>${type}<staff>${state.staffNumber}</staff>` +
            `${notations && `<notations>${notations}</notations>`}${index === 0 ? lyrics : ''}</note>`;
    });
    measure.duration += duration;
    state.isTied = signs.includes('~');
    state.isSlurred = signs.includes('(') || (state.isSlurred && !signs.includes(')'));
}

function splitTokens(text: string): string[] {
    return text.split(/\s+/).filter(Boolean);
}

export function writeVoice(source: VoiceSource, options: VoiceOptions): VoiceMeasure[] {
    const state: VoiceState = {
        ...options,
        syllables: options.verses.map(splitTokens),
        hasOpenWord: [],
        value: '4',
        dots: '',
        isTied: false,
        isSlurred: false,
    };
    const measures: VoiceMeasure[] = [{ markup: '', duration: 0 }];
    for (const token of splitTokens(source)) {
        const measure = measures[measures.length - 1];
        const instruction = writeInstruction(token, options.staffNumber, options.verses.length > 0);
        if (BARLINES.includes(token)) {
            measure.barline = token;
            measures.push({ markup: '', duration: 0, startsRepeat: token.endsWith('|:') });
        } else if (token.startsWith('[')) {
            measure.endingNumber = token.slice(1);
        } else if (instruction) {
            measure.markup += instruction;
        } else {
            appendChord(token, state, measure);
        }
    }
    const unusedSyllables = state.syllables.flat();
    if (unusedSyllables.length > 0) {
        throw new Error(`Too few notes for syllables=${unusedSyllables.join(' ')}`);
    }
    return measures.filter((measure) => measure.duration > 0);
}

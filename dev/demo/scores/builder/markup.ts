import { escapeXml } from '../../../../src/notation/engraving/svg';
import type { ClefName } from './scoreSource';

const CLEFS: Readonly<Record<ClefName, string>> = {
    G: '<sign>G</sign><line>2</line>',
    F: '<sign>F</sign><line>4</line>',
    C: '<sign>C</sign><line>3</line>',
    G8: '<sign>G</sign><line>2</line><clef-octave-change>-1</clef-octave-change>',
};
const ALTERS: Readonly<Record<string, number>> = { '': 0, '#': 1, '##': 2, b: -1, bb: -2 };
const CHORD_KINDS: Readonly<Record<string, string>> = {
    '': 'major',
    m: 'minor',
    7: 'dominant',
    m7: 'minor-seventh',
    maj7: 'major-seventh',
    dim: 'diminished',
    sus4: 'suspended-fourth',
};
const DIRECTION_TYPES: Readonly<Record<string, string>> = {
    '!<': '<wedge type="crescendo"/>',
    '!>': '<wedge type="diminuendo"/>',
    '!|': '<wedge type="stop"/>',
    '!ped': '<pedal type="start" line="no"/>',
    '!up': '<pedal type="stop" line="no"/>',
};
const PITCH = /^([A-G])(#{0,2}|b{0,2})(\d)$/;
const CHORD_SYMBOL = /^@([A-G])([#b]?)([^/]*)(?:\/([A-G])([#b]?))?$/;

/** An element with escaped text, or nothing when `text` is undefined. */
export function writeElement(name: string, text: string | number | undefined, attributes = ''): string {
    return text === undefined ? '' : `<${name}${attributes}>${escapeXml(String(text))}</${name}>`;
}

export function writeClef(name: ClefName, staffNumber: number): string {
    return `<clef number="${staffNumber}">${CLEFS[name]}</clef>`;
}

function writePitchClass(prefix: string, step: string, sign: string): string {
    return writeElement(`${prefix}step`, step) + writeElement(`${prefix}alter`, ALTERS[sign] || undefined);
}

export function writePitch(text: string): string {
    const match = PITCH.exec(text);
    if (!match) {
        throw new Error(`Invalid pitch text=${text}`);
    }
    return `<pitch>${writePitchClass('', match[1], match[2])}<octave>${match[3]}</octave></pitch>`;
}

function writeHarmony(token: string): string {
    const [, step, sign, kind, bassStep, bassSign] = CHORD_SYMBOL.exec(token) ?? [];
    if (!CHORD_KINDS[kind]) {
        throw new Error(`Invalid chord symbol token=${token}`);
    }
    const bass = bassStep ? `<bass>${writePitchClass('bass-', bassStep, bassSign)}</bass>` : '';
    return `<harmony><root>${writePitchClass('root-', step, sign)}</root><kind>${CHORD_KINDS[kind]}</kind>${bass}</harmony>`;
}

export function writeDirection(content: string, placement: string, staffNumber: number, sound = ''): string {
    const type = `<direction-type>${content}</direction-type>`;
    return `<direction placement="${placement}">${type}<staff>${staffNumber}</staff>${sound}</direction>`;
}

/** The markup of a token that takes no time; undefined for a note or rest. */
export function writeInstruction(token: string, staffNumber: number, hasLyrics: boolean): string | undefined {
    if (token.startsWith('@')) {
        return writeHarmony(token);
    }
    if (token.startsWith('!')) {
        const content = DIRECTION_TYPES[token] ?? `<dynamics><${token.slice(1)}/></dynamics>`;
        return writeDirection(content, hasLyrics ? 'above' : 'below', staffNumber);
    }
    if (token.startsWith('"')) {
        const words = writeElement('words', token.slice(1, -1).replaceAll('_', ' '), ' font-style="italic"');
        return writeDirection(words, 'above', staffNumber);
    }
    const [name, value] = token.split('=');
    if (name === 'mark') {
        return writeDirection(writeElement('rehearsal', value), 'above', staffNumber);
    }
    return name === 'clef' ? `<attributes>${writeClef(value as ClefName, staffNumber)}</attributes>` : undefined;
}

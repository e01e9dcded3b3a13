import { getGlyph, type GlyphName } from '../../fonts/glyphs';
import type { TextFont } from '../../fonts/textMetrics';
import type { BeatUnit, Direction, DirectionItem } from '../../model';
import { LruCache } from '../lruCache';
import { type InlineText, InlineTextBuilder } from './inlineText';

type ItemOfKind<Kind> = Extract<DirectionItem, { kind: Kind }>;

const WORDS_FONT_SIZE = 1.8;

const TEMPO_FONT_SIZE = 1.95;
const DYNAMIC_SCALE = 0.88;
const NAVIGATION_SIGN_SCALE = 0.75;
const METRONOME_SCALE = 0.6;
const METRONOME_NOTE_RISE = 0.3;
const METRONOME_GAP = 0.2;
const ITEM_GAP = 0.45;

// With each letter's advance inside a run of letters, which is tighter than its advance alone.
const DYNAMIC_LETTERS: Readonly<Record<string, readonly [GlyphName, number] | undefined>> = {
    p: ['dynamicPiano', 1.45],
    m: ['dynamicMezzo', 1.72],
    f: ['dynamicForte', 1.05],
    r: ['dynamicRinforzando', 1],
    s: ['dynamicSforzando', 0.9],
    z: ['dynamicZ', 0.98],
    n: ['dynamicNiente', 1.23],
};

const METRONOME_NOTES: readonly GlyphName[] = [
    'metNoteDoubleWhole',
    'metNoteWhole',
    'metNoteHalfUp',
    'metNoteQuarterUp',
    'metNote8thUp',
    'metNote16thUp',
    'metNote32ndUp',
    'metNote64thUp',
];

// Most directions of a score are the same few dynamics.
const MAX_CACHED_DYNAMIC_LENGTH = 4;
const CACHED_DYNAMIC_COUNT = 32;
const dynamicTexts = new LruCache<string, InlineText>(CACHED_DYNAMIC_COUNT);

function addDynamic(builder: InlineTextBuilder, text: string): InlineTextBuilder {
    for (const letter of text) {
        const entry = DYNAMIC_LETTERS[letter];
        if (entry) {
            builder.addGlyph(getGlyph(entry[0], DYNAMIC_SCALE), 0, entry[1] * DYNAMIC_SCALE);
        }
    }
    return builder.addSpace(ITEM_GAP / 2);
}

function addBeatUnit(builder: InlineTextBuilder, { value, dotCount = 0 }: BeatUnit): void {
    const index = Math.max(0, Math.min(METRONOME_NOTES.length - 1, Math.round(Math.log2(value)) + 1));
    builder.addGlyph(getGlyph(METRONOME_NOTES[index], METRONOME_SCALE), METRONOME_NOTE_RISE);
    for (let dot = 0; dot < dotCount; dot++) {
        builder.addSpace(METRONOME_GAP).addGlyph(getGlyph('metAugmentationDot', METRONOME_SCALE), METRONOME_NOTE_RISE);
    }
}

function addMetronome(builder: InlineTextBuilder, item: ItemOfKind<'metronome'>): void {
    builder.addText(item.hasParentheses ? '(' : '', 'serif', WORDS_FONT_SIZE);
    addBeatUnit(builder, item.beatUnit);
    builder.addSpace(METRONOME_GAP).addText(` = ${item.perMinute ?? ''}`, 'serif', WORDS_FONT_SIZE);
    if (item.equivalentUnit) {
        addBeatUnit(builder, item.equivalentUnit);
    }
    builder.addText(item.hasParentheses ? ')' : '', 'serif', WORDS_FONT_SIZE);
}

function getWordsFont(item: ItemOfKind<'words'>, { role, placement }: Direction): TextFont {
    if (role === 'tempo' || (item.isBold && !item.isItalic)) {
        return 'serifBold';
    }
    return item.isItalic || role === 'jump' || placement === 'below' ? 'serifItalic' : 'serif';
}

function addItem(builder: InlineTextBuilder, item: DirectionItem, direction: Direction): void {
    switch (item.kind) {
        case 'words':
            builder.addText(
                item.text,
                getWordsFont(item, direction),
                direction.role === 'tempo' ? TEMPO_FONT_SIZE : WORDS_FONT_SIZE,
            );
            break;
        case 'dynamic':
            addDynamic(builder, item.text);
            break;
        case 'metronome':
            addMetronome(builder, item);
            break;
        case 'rehearsal':
            builder.addText(item.text, 'serifBold', TEMPO_FONT_SIZE);
            break;
        case 'segno':
        case 'coda':
            builder.addGlyph(getGlyph(item.kind, NAVIGATION_SIGN_SCALE));
            break;
    }
}

/** Words bring their own spaces, and brackets hug what they enclose. */
function isGapNeeded(previous: DirectionItem, item: DirectionItem): boolean {
    if (previous.kind === 'words') {
        return item.kind !== 'words' && !/[ ([]$/.test(previous.text);
    }
    return item.kind !== 'words' || !/^[ )\]]/.test(item.text);
}

export function setDirectionText(direction: Direction, maxWidth: number): InlineText {
    const [firstItem] = direction.items;
    if (
        direction.items.length === 1 &&
        firstItem.kind === 'dynamic' &&
        firstItem.text.length <= MAX_CACHED_DYNAMIC_LENGTH
    ) {
        return dynamicTexts.getOrCreate(firstItem.text, (text) => addDynamic(new InlineTextBuilder(), text));
    }
    const builder = new InlineTextBuilder(maxWidth);
    direction.items.forEach((item, index) => {
        if (index > 0 && isGapNeeded(direction.items[index - 1], item)) {
            builder.addSpace(ITEM_GAP);
        }
        addItem(builder, item, direction);
    });
    return builder;
}

export function isDynamic({ items }: Direction): boolean {
    return items.length > 0 && items.every((item) => item.kind === 'dynamic');
}

/** A pedal sign without a partner is a direction of its own, but is drawn on the line of the pedal marks. */
export function getPedalSign({ items: [item] }: Direction): 'down' | 'up' | undefined {
    return item?.kind === 'pedal' ? item.type : undefined;
}

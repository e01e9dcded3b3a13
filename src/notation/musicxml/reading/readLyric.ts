import type { Lyric } from '../../model';
import { assertWithinLimit, MAX_ITEMS_PER_CHORD } from '../limits';
import { findChild, isHidden, listChildren, normalizeLine, parseKeyword } from '../xml';
import type { XmlElement } from '../xml';
import type { ChordDraft, PartDraft } from './drafts';

const UNDERTIE = '\u203f';
const EXTEND_TYPES = ['start', 'continue', 'stop'] as const;
// Some exporters type the hyphen into the syllable instead of setting `syllabic`.
const TYPED_HYPHEN = /([^\s-]) ?-$/;

function joinSyllables(element: XmlElement): string {
    let text = '';
    for (const child of element.children) {
        if (child.name === 'text') {
            text += child.text;
        } else if (child.name === 'elision') {
            text += child.text || UNDERTIE;
        }
    }
    return normalizeLine(text);
}

/** Elided syllables continue a word as the first of them does, and leave one open as the last does. */
function readSyllabic(element: XmlElement, hasTypedHyphen: boolean): Lyric['syllabic'] {
    const values = listChildren(element, 'syllabic').map((child) => child.text.trim());
    const lastValue = values[values.length - 1];
    const continuesWord = values[0] === 'middle' || values[0] === 'end';
    if (hasTypedHyphen || lastValue === 'begin' || lastValue === 'middle') {
        return continuesWord ? 'middle' : 'begin';
    }
    return continuesWord ? 'end' : undefined;
}

/** The lyrics of a hidden note stay visible: editors carry extra verses on such notes. */
export function readLyric(element: XmlElement, note: XmlElement, chordDraft: ChordDraft, part: PartDraft): void {
    const typedText = joinSyllables(element);
    part.lyricSyllableCount += typedText ? 1 : 0;
    if (isHidden(element) || note.attributes['print-lyric'] === 'no') {
        return;
    }
    const text = typedText.replace(TYPED_HYPHEN, '$1');
    const { number, name, placement } = element.attributes;
    const extendElement = findChild(element, 'extend');
    const lyricDrafts = (chordDraft.lyricDrafts ??= []);
    assertWithinLimit(lyricDrafts.length, MAX_ITEMS_PER_CHORD);
    const lineKey = normalizeLine(number ?? '') || normalizeLine(name ?? '') || '1';
    const isLineOccupied = lyricDrafts.some((draft) => draft.verseKey === lineKey && draft.lyric);
    lyricDrafts.push({
        verseKey: isLineOccupied ? `${lineKey}/${lyricDrafts.length + 1}` : lineKey,
        verseName: name,
        lyric: text
            ? {
                  verseIndex: 0,
                  text,
                  syllabic: readSyllabic(element, text !== typedText),
                  placement: placement === 'above' ? 'above' : undefined,
              }
            : undefined,
        extend: extendElement && (parseKeyword(extendElement.attributes.type, EXTEND_TYPES) ?? 'start'),
    });
}

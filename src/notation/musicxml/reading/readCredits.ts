import type { ScoreHeader } from '../../model';
import { findChild, getChildText, listChildren, normalizeLine, normalizeLines, parseNumber } from '../xml';
import type { XmlElement } from '../xml';

export type Credits = Pick<ScoreHeader, 'title' | 'subtitle' | 'composer' | 'lyricist' | 'rights'>;

interface PageCredit {
    readonly types: readonly string[];
    readonly text: string;
    readonly fontSize: number;
    readonly isRightAligned: boolean;
}

// What notation programs write when the user has not filled in a field.
const PLACEHOLDERS = new Set([
    'untitled',
    'untitled score',
    'title',
    'score',
    'full score',
    'subtitle',
    'composer',
    'composer / arranger',
    'lyricist',
    'music21',
    'music21 fragment',
    'unbenannte partitur',
    'komponist / arrangeur',
    'partition sans titre',
    'compositeur / arrangeur',
    'partitura sin título',
    'compositor / arreglista',
    'partitura senza titolo',
    'partitura sem título',
]);
// A tagged title is the user's own even when it reads like a page label.
const PAGE_LABELS = new Set(['score', 'full score']);
const FOOTER_TEXT = /©|copyright|https?:|www\.|public domain|^\d+$/i;
const FILE_EXTENSION = /\.(musicxml|xml|mxl)$/i;

function isPlaceholder(text: string): boolean {
    return PLACEHOLDERS.has(text.toLowerCase().replace(/^\[(.*)\]$/, '$1'));
}

function readField(text: string): string {
    const line = normalizeLine(text);
    return isPlaceholder(line) && !PAGE_LABELS.has(line.toLowerCase()) ? '' : line;
}

/** A run with a position of its own starts a line; one without only changes the font, possibly inside a word. */
function readCreditRun({ attributes, text }: XmlElement): string {
    return attributes['default-y'] === undefined ? text : `\n${text}`;
}

function listFirstPageCredits(root: XmlElement): PageCredit[] {
    return listChildren(root, 'credit')
        .filter((credit) => (credit.attributes.page ?? '1') === '1')
        .map((credit) => {
            const words = listChildren(credit, 'credit-words');
            const attributes = words[0]?.attributes ?? {};
            return {
                types: listChildren(credit, 'credit-type').map((type) => type.text.trim()),
                text: normalizeLines(words.map(readCreditRun).join('')),
                fontSize: parseNumber(attributes['font-size']) ?? 0,
                isRightAligned: (attributes.halign ?? attributes.justify) === 'right',
            };
        })
        .filter((credit) => credit.text && !isPlaceholder(credit.text));
}

/** Keeps both titles unless one already contains the other. */
function joinTitles(workTitle: string, movementTitle: string): string {
    if (workTitle.includes(movementTitle)) {
        return workTitle;
    }
    return movementTitle.includes(workTitle) ? movementTitle : `${workTitle}: ${movementTitle}`;
}

function readCreator(identification: XmlElement | undefined, types: readonly string[]): string {
    const names = listChildren(identification, 'creator')
        .filter((creator) => types.includes(creator.attributes.type?.toLowerCase() ?? ''))
        .map((creator) => readField(creator.text));
    return names.find(Boolean) ?? '';
}

export function readCredits(root: XmlElement, fileName: string): Credits {
    const credits = listFirstPageCredits(root);
    const findCredit = (type: string): string =>
        normalizeLine(credits.find((credit) => credit.types.includes(type))?.text ?? '');
    const untypedCredits = credits
        .filter((credit) => credit.types.length === 0 && !FOOTER_TEXT.test(credit.text))
        .sort((first, second) => second.fontSize - first.fontSize);
    const identification = findChild(root, 'identification');
    const title =
        joinTitles(
            readField(getChildText(findChild(root, 'work'), 'work-title')),
            readField(getChildText(root, 'movement-title')),
        ) ||
        findCredit('title') ||
        normalizeLine(untypedCredits[0]?.text ?? '') ||
        normalizeLine(fileName.replace(FILE_EXTENSION, ''));
    const subtitle = findCredit('subtitle');
    // By convention the composer is named at the right of the first page.
    const rightCredit = untypedCredits.find((credit) => credit.isRightAligned && normalizeLine(credit.text) !== title);
    return {
        title,
        subtitle: title.includes(subtitle) ? '' : subtitle,
        composer:
            readCreator(identification, ['composer']) ||
            findCredit('composer') ||
            (rightCredit?.text.split('\n')[0] ?? ''),
        lyricist: readCreator(identification, ['lyricist', 'poet']) || findCredit('lyricist'),
        rights: listChildren(identification, 'rights')
            .map((element) => normalizeLine(element.text))
            .filter(Boolean)
            .join('\n'),
    };
}

import type { Score } from '../model';
import { listLyricWords } from '../model/lyrics';
import { scaleProgress } from '../slicedTask';
import type { SlicedTask } from '../slicedTask';
import { MeasureParser } from './MeasureParser';
import { createPartDraft } from './reading/drafts';
import type { PartDraft } from './reading/drafts';
import { readCredits } from './reading/readCredits';
import { readMeasure } from './reading/readMeasure';
import { readPartList } from './reading/readPartList';
import { resolveScore } from './resolving/resolveScore';
import type { FileHeader } from './resolving/resolveScore';
import { readScoreDocument } from './scoreDocument';
import type { UnparsedMeasure } from './scoreDocument';
import { findChild, listChildren } from './xml';
import type { XmlElement } from './xml';

export interface ParsedScore extends Score {
    /** Syllables joined into words, one line per distinct verse. */
    readonly lyricsText: string;
    /** Includes syllables that the file hides. */
    readonly lyricSyllableCount: number;
    /** The names in the file's part list. Unlike `Part.name`, they may be empty. */
    readonly declaredPartNames: readonly string[];
}

export interface ImportOptions {
    /** The title of a file that names none. */
    readonly fileName?: string;
    /** Receives the header and the first measures, as a short score, before the rest is read. */
    readonly onPreview?: (opening: Score) => void;
}

const PREVIEW_MEASURE_COUNT = 8;
// Characters of XML per step: about 20 ms without a JIT.
const BATCH_LENGTH = 32 * 1024;
// Added per measure, so that a batch of empty measures is bounded too.
const MEASURE_OVERHEAD_LENGTH = 64;
const DOCUMENT_PROGRESS = 0.15;
const PREVIEW_PROGRESS = 0.17;
const MEASURES_PROGRESS = 0.9;

function readFileHeader(root: XmlElement, partList: FileHeader['partList'], fileName: string): FileHeader {
    const encoding = findChild(findChild(root, 'identification'), 'encoding');
    const declaresBeams = listChildren(encoding, 'supports').some(
        ({ attributes }) => attributes.element === 'beam' && attributes.type === 'yes',
    );
    return { credits: readCredits(root, fileName), partList, declaresBeams };
}

/** Parses the measures of every part in batches and passes each to `onMeasure`. */
function* parseParts(
    parser: MeasureParser,
    parts: readonly (readonly UnparsedMeasure[])[],
    onMeasure: (element: XmlElement, partIndex: number) => void,
): SlicedTask<void> {
    for (const [partIndex, measures] of parts.entries()) {
        for (let start = 0, end = 0; start < measures.length; start = end) {
            for (let length = 0; end < measures.length && length < BATCH_LENGTH; end++) {
                length += measures[end].xml.length + MEASURE_OVERHEAD_LENGTH;
            }
            parser.parse(measures.slice(start, end)).forEach((element) => onMeasure(element, partIndex));
            yield (partIndex + end / measures.length) / parts.length;
        }
    }
}

/** Reads the first measures into `drafts` and, when `onPreview` is given, into a score of their own. */
function* readOpening(
    parser: MeasureParser,
    file: FileHeader,
    drafts: PartDraft[],
    onPreview: ImportOptions['onPreview'],
): SlicedTask<void> {
    const previewDrafts = onPreview && drafts.map(createPartDraft);
    const openings = file.partList.parts.map((part) => part.source.measures.slice(0, PREVIEW_MEASURE_COUNT));
    yield* parseParts(parser, openings, (element, partIndex) => {
        readMeasure(element, drafts[partIndex]);
        if (previewDrafts) {
            readMeasure(element, previewDrafts[partIndex]);
        }
    });
    if (previewDrafts) {
        onPreview(yield* scaleProgress(resolveScore(file, previewDrafts), 1, 1));
    }
}

function* joinLyrics(score: Score): SlicedTask<string> {
    const lines = new Set<string>();
    for (let partIndex = 0; partIndex < score.header.parts.length; partIndex++) {
        listLyricWords(score, partIndex).forEach((words) => lines.add(words.map((word) => word.text).join(' ')));
        yield 1;
    }
    return [...lines].join('\n');
}

/** The whole import, from bytes to model. Throws UnreadableScoreError. */
export function* importScore(bytes: Uint8Array, options: ImportOptions): SlicedTask<ParsedScore> {
    const { root, parts } = yield* scaleProgress(readScoreDocument(bytes), 0, DOCUMENT_PROGRESS);
    const file = readFileHeader(root, readPartList(root, parts), options.fileName ?? '');
    const drafts = file.partList.parts.map(createPartDraft);
    const parser = new MeasureParser();
    yield DOCUMENT_PROGRESS;
    yield* scaleProgress(readOpening(parser, file, drafts, options.onPreview), DOCUMENT_PROGRESS, PREVIEW_PROGRESS);

    const remainders = file.partList.parts.map((part) => part.source.measures.slice(PREVIEW_MEASURE_COUNT));
    const task = parseParts(parser, remainders, (element, partIndex) => readMeasure(element, drafts[partIndex]));
    yield* scaleProgress(task, PREVIEW_PROGRESS, MEASURES_PROGRESS);

    const score = yield* scaleProgress(resolveScore(file, drafts), MEASURES_PROGRESS, 1);
    return {
        ...score,
        lyricsText: yield* joinLyrics(score),
        lyricSyllableCount: drafts.reduce((count, draft) => count + draft.lyricSyllableCount, 0),
        declaredPartNames: file.partList.declaredNames,
    };
}
